/**
 * The app will not be running at nine on the 1st, and a notice's words are fixed when it is scheduled. So after each
 * change, every open period's summary is scheduled anew under one id, or withdrawn. One that the system no longer
 * holds has been shown, whatever the clock says now, and its period is closed for good.
 */
import type { Journal } from '../journal';
import { follow } from '../ledger/follow';
import type { Notice } from '../ports/notifications';
import type { SettingsValues } from '../settings/settings';
import { deviceState } from '../storage/device-state';
import type { Period } from '../time/period';
import { instantOf } from '../time/wall-time';
import { today } from '../time/zones';
import { dueAt, isYear, recentPeriods } from './periods';
import { readSummary, summaryId } from './summary';

/** When it was found to have been shown, or the device that holds it: a restored backup brings no notices. */
type Fate = { sentAt: number } | { scheduledOn: string } | undefined;

type SummaryLog = Record<Period, Fate>;

const stored = deviceState<SummaryLog>('summary-log', {});

/** Returns a function that stops it. */
export function startSummaries(journal: Journal): () => void {
  const { ledger } = journal;
  const { clock, notifications } = journal.ports;
  // Not stored, so that each start schedules again: Android drops an app's alarms when it is force-stopped.
  const plans = new Map<Period, string>();
  let settings: SettingsValues | undefined;
  let log: SummaryLog | undefined;

  async function settle(
    period: Period,
    wasScheduled: boolean,
    notice: Notice | null,
    isDue: boolean,
  ): Promise<Fate> {
    const id = summaryId(period);
    if (wasScheduled && !(await notifications.pending()).includes(id)) return { sentAt: clock.now() };
    if (notice && !isDue) {
      await notifications.schedule(notice, dueAt(period));
      return { scheduledOn: ledger.deviceId };
    }
    if (!wasScheduled) return undefined;
    // With a notice, the system is late, or a flight eastwards skipped nine o'clock.
    await (notice ? notifications.show(notice) : notifications.withdraw(id));
    return notice ? { sentAt: clock.now() } : undefined;
  }

  return follow(ledger, async ({ erased, onlyFixes }) => {
    if (!onlyFixes) settings = undefined;
    settings ??= await journal.settings.get();
    log ??= await stored.get(ledger.db);
    if (erased) {
      for (const period of Object.keys(log)) await notifications.withdraw(summaryId(period));
      plans.clear();
      await stored.set(ledger.db, (log = {}));
    }

    for (const period of new Set([...Object.keys(log), ...recentPeriods(today(clock))])) {
      const before: Fate = log[period];
      if (before && 'sentAt' in before) continue;
      const isOn = isYear(period) ? settings.notifyYearly : settings.notifyMonthly;
      // iOS can refuse to schedule without permission.
      const wanted = isOn && (await notifications.permission()) === 'granted';
      const notice = wanted ? await readSummary(journal, period, settings.units) : null;
      const due = instantOf(dueAt(period), clock.timeZone());
      const isDue = clock.now() >= due;

      const plan = JSON.stringify([notice, due, isDue]);
      if (plans.get(period) === plan) continue;
      const fate = await settle(period, before?.scheduledOn === ledger.deviceId, notice, isDue);
      if (JSON.stringify(fate) !== JSON.stringify(before)) {
        const changed: SummaryLog = { ...log, [period]: fate };
        await stored.set(ledger.db, changed);
        log = changed;
      }
      plans.set(period, plan);
    }
  });
}
