import type { Journal } from '../journal';
import type { Network } from '../ports/network';
import type { Thumbnails } from '../ports/thumbnails';
import { UnreachableError, type Backend } from './backend';
import { runExchange } from './exchange';
import { explainFailure } from './failure';
import { FROM_THE_START, updateLink } from './link';
import { listRefused, requeueRefused } from './refusals';
import { startSchedule, type Outcome, type Schedule } from './schedule';
import { createStatus, type Status } from './status';
import type { Sync, SyncState } from './sync';

export interface SyncPorts {
  network: Network;
  thumbnails: Thumbnails;
}

/** The half of `Sync` that knows nothing of accounts or HTTP. */
export type Engine = Pick<
  Sync,
  'state' | 'subscribe' | 'syncNow' | 'restore' | 'refusedRows' | 'retryRefused' | 'close'
> &
  Pick<Schedule, 'interrupt'> &
  Pick<Status, 'reload'>;

/** Lets a burst of writes go up together. */
const AFTER_WRITE_MS = 500;

/** @param connect Gives null while there is no session. */
export async function startEngine(
  journal: Journal,
  { network, thumbnails }: SyncPorts,
  connect: (signal?: AbortSignal) => Backend | null,
): Promise<Engine> {
  const { ledger } = journal;
  const { clock, errors, system } = journal.ports;
  const status = createStatus(ledger.db, { clock, thumbnails }, () => connect() !== null);
  await status.reload({ status: 'idle' });

  async function exchange(
    backend: Backend,
    onLevel: () => void,
  ): Promise<Pick<SyncState, 'status' | 'error'>> {
    try {
      await runExchange({
        ledger,
        backend,
        thumbnails,
        clock,
        onPushed: (rows) => status.update({ pendingCount: Math.max(0, status.state().pendingCount - rows) }),
        onPage: (restoring) => status.update({ restoring }),
        onLevel,
      });
      return { status: 'idle', error: null };
    } catch (failure) {
      const error = await explainFailure(failure, network);
      if (error === null) throw failure;
      return { status: failure instanceof UnreachableError ? 'offline' : 'error', error };
    }
  }

  async function attempt(signal: AbortSignal): Promise<Outcome> {
    const backend = connect(signal);
    try {
      if (!backend) {
        // A request that outlived the last attempt may have found the session ended.
        if (status.state().account) await status.reload();
        return 'skipped';
      }
      status.update({ status: 'syncing', error: null });
      // A thumbnail that fails is tried again with the next attempt, but must not put that off.
      let outcome: Outcome = 'failed';
      const result = await exchange(backend, () => (outcome = 'done'));
      if (signal.aborted) return 'skipped';
      await status.countThumbnails();
      await status.reload(result);
      return outcome;
    } catch (fault) {
      errors.report(fault);
      status.update({
        status: 'error',
        error: 'Sync could not save to this device. Check that it has free space.',
      });
      return 'failed';
    }
  }

  const schedule = startSchedule({ clock, network, system }, attempt);

  let cancelAfterWrite: (() => void) | null = null;
  let checking = Promise.resolve();

  async function pushIfNeeded(): Promise<void> {
    cancelAfterWrite = null;
    await status.countThumbnails();
    await status.reload();
    if (status.state().pendingCount > 0 && !schedule.isBackingOff()) void schedule.run();
  }

  const unsubscribe = ledger.subscribe(async ({ queued }) => {
    if (!status.state().account) return;
    cancelAfterWrite ??= clock.after(AFTER_WRITE_MS, () => {
      checking = pushIfNeeded().catch((fault: unknown) => errors.report(fault));
    });
    if (queued) await status.reload();
  });

  return {
    state: status.state,
    subscribe: status.subscribe,
    reload: status.reload,
    syncNow: schedule.run,
    interrupt: schedule.interrupt,
    async restore() {
      await schedule.interrupt(async () => {
        await ledger.db.transaction().execute((db) => updateLink(db, FROM_THE_START));
        await status.reload();
      });
      await schedule.run();
    },
    refusedRows: () => listRefused(ledger.db),
    async retryRefused() {
      await ledger.db.transaction().execute(requeueRefused);
      await schedule.run();
    },
    async close() {
      unsubscribe();
      cancelAfterWrite?.();
      await Promise.all([schedule.stop(), checking]);
    },
  };
}
