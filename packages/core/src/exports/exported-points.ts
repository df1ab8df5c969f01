import type { Spot } from '../fixes/spot';
import type { HistoryEntry, HistoryPage } from '../history/history';
import type { Journal } from '../journal';
import { KINDS } from '../records/kinds';
import type { RecordEvent } from '../records/records';
import { MINUTE_MS, type LocalTime } from '../time/local-time';
import type { ExportJob } from './export-job';

/** A record, a first visit or a crossing of a parallel. */
export interface Milestone {
  type: HistoryEntry['type'];
  title: string;
  spot: Spot;
  event?: RecordEvent;
}

const ENTRIES_AT_ONCE = 100;

async function milestonesOf({ history }: Journal, entry: HistoryEntry): Promise<Milestone[]> {
  const { type, spot } = entry;
  if (entry.type === 'visit') return [{ type, title: entry.visit.region.name, spot }];
  if (entry.type === 'crossing') return [{ type, title: entry.parallel, spot }];
  const events = entry.count > 1 ? await history.unfold(entry.event.kind, entry.date) : [entry.event];
  return events.map((event) => ({ type, title: KINDS[event.kind].title, spot: event.spot, event }));
}

/** Writes all that History shows, newest first. */
export async function writeMilestones(
  job: ExportJob,
  textOf: (milestones: Milestone[]) => string,
): Promise<void> {
  let page: HistoryPage | undefined;
  do {
    page = await job.journal.history.list({ to: page?.next ?? undefined }, ENTRIES_AT_ONCE);
    for (const entry of page.entries) await job.write(textOf(await milestonesOf(job.journal, entry)));
  } while (page.next !== null);
}

/** Writes every counted fix, oldest first. */
export function writePositions(
  job: ExportJob,
  textOf: (spots: (Spot & { track: string })[]) => string,
): Promise<void> {
  return job.journal.fixes.eachCounted(async (spots) => {
    await job.write(textOf(spots));
    job.wroteFixes(spots.length);
  });
}

/** Such as 2024-05-01T14:30:00+05:45. */
function withOffset({ takenAt, utcOffsetMin }: LocalTime): string {
  const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');
  const minutes = Math.abs(utcOffsetMin);
  const wallTime = new Date(takenAt + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 19);
  return `${wallTime}${utcOffsetMin < 0 ? '-' : '+'}${twoDigits(minutes / 60)}:${twoDigits(minutes % 60)}`;
}

type Column = (spot: Spot, milestone?: Milestone) => string | number | null | undefined;

/** The columns of a CSV row, and the properties of a GeoJSON feature. */
export const COLUMNS: readonly [name: string, valueOf: Column][] = Object.entries<Column>({
  type: (_, milestone) => milestone?.type ?? 'position',
  title: (_, milestone) => milestone?.title,
  standing: (_, milestone) => milestone?.event?.standing,
  time: withOffset,
  latitude: (spot) => spot.lat,
  longitude: (spot) => spot.lon,
  altitude: (spot) => spot.altitudeM,
  accuracy: (spot) => spot.accuracyM,
  // Other fixes have a name only if they happen to have been shown, which would make two exports differ.
  place: (spot, milestone) => milestone && spot.placeName,
  country: (spot) => spot.country,
  us_state: (spot) => spot.usState,
  continent: (spot) => spot.continent,
  source: (spot) => spot.source,
  note: (_, milestone) => milestone?.event?.note,
});
