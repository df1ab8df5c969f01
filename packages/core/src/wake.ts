import type { JournalPorts } from './journal';
import type { Delivery } from './ports/location';
import type { Services } from './services';
import { UNSAVED } from './tracking/deliveries';

/** Resolves once the system may suspend or end the app, and never rejects. */
export type Wake = (delivery: Delivery) => Promise<void>;

/** All that the location task does. `open` is called at each wake. */
export function createWake(open: () => Promise<Services>, { errors, notifications }: JournalPorts): Wake {
  const report = (error: unknown): void => errors.report(error);
  // While the journal cannot be opened, as on a full disk, fixes wait here for the next wake.
  const waiting: Delivery[] = [];

  async function wake(delivery: Delivery): Promise<void> {
    const { tracking, ledger, sync } = await open().catch(async (error: unknown) => {
      if (waiting.push(delivery) === 1) await notifications.show(UNSAVED);
      throw error;
    });
    const earlier = waiting.splice(0);
    if (earlier.length > 0) await notifications.withdraw(UNSAVED.id).catch(report);

    // iOS can suspend the app at any moment, so what matters most goes first and the network last.
    for (const next of [...earlier, delivery]) await tracking.deliver(next).catch(report);
    await ledger.settled();
    await sync.syncNow();
    // What the sync brought has to reach the widgets too.
    await ledger.settled();
  }

  return (delivery) => wake(delivery).catch(report);
}
