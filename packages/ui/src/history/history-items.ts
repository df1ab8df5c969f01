import type { HistoryEntry } from '@milestones/core/history/history';
import type { Kind } from '@milestones/core/records/kinds';
import type { RecordEvent } from '@milestones/core/records/records';
import type { LocalDate } from '@milestones/core/time/local-time';

/** One day's records of one kind. */
export interface Run {
  kind: Kind;
  date: LocalDate;
}

export type HistoryItem = { key: string } & (
  | { type: 'day'; date: LocalDate }
  | { type: 'entry'; entry: HistoryEntry }
  | { type: 'fold'; run: Run; hidden: number; open: boolean }
  | { type: 'step'; event: RecordEvent }
);

export const sameRun = (a: Run, b: Run): boolean => a.kind === b.kind && a.date === b.date;

/** Lays entries out as one flat list, so that even a run of a thousand records is drawn only as it scrolls by. */
export function historyItems(
  entries: readonly HistoryEntry[],
  unfolded: readonly { run: Run; events: RecordEvent[] }[],
): HistoryItem[] {
  const items: HistoryItem[] = [];
  entries.forEach((entry, index) => {
    const { date, key } = entry;
    if (date !== entries[index - 1]?.date) items.push({ type: 'day', key: date, date });
    items.push({ type: 'entry', key, entry });
    if (entry.type !== 'record' || entry.count < 2) return;

    const run = { kind: entry.event.kind, date };
    const events = unfolded.find((other) => sameRun(other.run, run))?.events;
    items.push({
      type: 'fold',
      key: `fold ${key}`,
      run,
      hidden: entry.count - 1,
      open: events !== undefined,
    });
    for (const event of events ?? []) {
      if (event.id !== entry.event.id) items.push({ type: 'step', key: `step ${event.id}`, event });
    }
  });
  return items;
}
