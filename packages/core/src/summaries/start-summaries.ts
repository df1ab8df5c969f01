/**
 * The app will not be running at nine on the 1st, and a notice's words are fixed when it is scheduled. So after each
 * change, every open period's summary is scheduled anew under one id, or withdrawn. One that the system no longer
 * holds has been shown, whatever the clock says now, and its period is closed for good.
 */
import type { Journal } from '../journal';
import { follow } from '../ledger/follow';
import type { Notice } from '../ports/notifications';
import { deviceState } from '../storage/device-state';
import type { Period } from '../time/period';
import { instantOf } from '../time/wall-time';
import { today } from '../time/zones';
import { dueAt, isYear, recentPeriods } from './periods';
import { readSummary, summaryId } from './summary';

interface SummaryLog {
  /** When each period's summary was found to have been shown. */
  sentAt: Record<Period, number>;
  /** The device whose system holds each summary. A restored backup brings this log, but not the notices. */
  scheduledOn: Record<Period, string>;
}

const stored = deviceState<SummaryLog | null>('summaries', null);

/** Returns a function that stops it. */
export function startSummaries(journal: Journal): () => void {
  const { ledger } = journal;
  const { clock, notifications } = journal.ports;
  // Not stored, so that each start schedules again: Android drops an app's alarms when it is force-stopped.
  const settled = new Map<Period, string>();

  async function settle(
    log: SummaryLog,
    period: Period,
    notice: Notice | null,
    isDue: boolean,
  ): Promise<void> {
    const id = summaryId(period);
    const wasScheduled = log.scheduledOn[period] === ledger.deviceId;
    delete log.scheduledOn[period];

    if (wasScheduled && !(await notifications.pending()).includes(id)) {
      log.sentAt[period] = clock.now();
    } else if (!notice) {
      if (wasScheduled) await notifications.withdraw(id);
    } else if (!isDue) {
      await notifications.schedule(notice, dueAt(period));
      log.scheduledOn[period] = ledger.deviceId;
    } else if (wasScheduled) {
      // The system is late, or a flight eastwards skipped nine o'clock.
      await notifications.show(notice);
      log.sentAt[period] = clock.now();
    }
  }

  return follow(ledger, async (erased) => {
    const settings = await journal.settings.get();
    const log = (await stored.get(ledger.db)) ?? { sentAt: {}, scheduledOn: {} };
    if (erased) {
      for (const period of Object.keys({ ...log.sentAt, ...log.scheduledOn })) {
        await notifications.withdraw(summaryId(period));
      }
      log.sentAt = {};
      log.scheduledOn = {};
      settled.clear();
      await stored.set(ledger.db, log);
    }

    // iOS can refuse to schedule without permission.
    const permitted = (await notifications.permission()) === 'granted';
    for (const period of new Set([...Object.keys(log.scheduledOn), ...recentPeriods(today(clock))])) {
      if (period in log.sentAt) continue;
      const wanted = permitted && (isYear(period) ? settings.notifyYearly : settings.notifyMonthly);
      const notice = wanted ? await readSummary(journal, period, settings.units) : null;
      const due = instantOf(dueAt(period), clock.timeZone());
      const isDue = clock.now() >= due;

      const plan = JSON.stringify([notice, due, isDue]);
      if (settled.get(period) === plan) continue;
      await settle(log, period, notice, isDue);
      await stored.set(ledger.db, log);
      settled.set(period, plan);
    }
  });
}
