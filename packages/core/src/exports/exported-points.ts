import { distanceKm } from '@milestones/atlas/distance';
import { FLIGHT_KMH } from '../fixes/flights';
import type { Spot } from '../fixes/spot';
import type { HistoryEntry, HistoryPage } from '../history/history';
import type { Journal } from '../journal';
import { KINDS } from '../records/kinds';
import type { RecordEvent } from '../records/records';
import { inChunks } from '../storage/bulk';
import { HOUR_MS } from '../time/local-time';
import type { ExportJob } from './export-job';

/** A record, a first visit or a crossing of a parallel. */
interface Milestone {
  type: HistoryEntry['type'];
  title: string;
  spot: Spot;
  event?: RecordEvent;
}

export interface Point {
  spot: Spot;
  /** Points that share this number can be joined by a line on the ground. */
  track: number;
  milestone?: Milestone;
}

const ENTRIES_AT_ONCE = 100;
/** Two fixes of the worst accuracy that counts can be this far apart with nobody moving. */
const SCATTER_KM = 1;

const isWithinReach = (a: Spot, b: Spot): boolean =>
  distanceKm(a.lat, a.lon, b.lat, b.lon) <=
  Math.max(SCATTER_KM, (FLIGHT_KMH * Math.abs(a.takenAt - b.takenAt)) / HOUR_MS);

/**
 * Numbers each device and import apart, and starts a new number after a jump. Whoever reads the file, this app
 * included, would otherwise take a second phone or a friend's photo for a glitch of the receiver.
 */
function trackNumbers(): (origin: string, spot: Spot) => number {
  const latest = new Map<string, Point>();
  let count = 0;
  return (origin, spot) => {
    const last = latest.get(origin);
    const track = last && isWithinReach(last.spot, spot) ? last.track : ++count;
    latest.set(origin, { spot, track });
    return track;
  };
}

async function milestonesOf({ history }: Journal, entry: HistoryEntry): Promise<Milestone[]> {
  const { type, spot } = entry;
  if (entry.type === 'visit') return [{ type, title: entry.visit.region.name, spot }];
  if (entry.type === 'crossing') return [{ type, title: entry.parallel, spot }];
  const events = entry.count > 1 ? await history.unfold(entry.event.kind, entry.date) : [entry.event];
  return events.map((event) => ({ type, title: KINDS[event.kind].title, spot: event.spot, event }));
}

async function readMilestones({ journal, pace }: ExportJob): Promise<Milestone[]> {
  const milestones: Milestone[][] = [];
  let page: HistoryPage | undefined;
  do {
    page = await journal.history.list({ to: page?.next ?? undefined }, ENTRIES_AT_ONCE);
    for (const entry of page.entries) {
      milestones.push(await milestonesOf(journal, entry));
      await pace();
    }
  } while (page.next !== null);
  return milestones.flat().sort((a, b) => b.spot.takenAt - a.spot.takenAt);
}

/** Writes all that History shows, newest first, and then every counted fix, oldest first. No page holds both. */
export async function writePoints(job: ExportJob, textOf: (page: Point[]) => string): Promise<void> {
  const trackOf = trackNumbers();
  for (const page of inChunks(await readMilestones(job))) {
    await job.write(
      textOf(
        page.map((milestone) => ({ spot: milestone.spot, track: trackOf('', milestone.spot), milestone })),
      ),
    );
  }
  await job.journal.fixes.eachCounted(async (spots) => {
    await job.write(textOf(spots.map((spot) => ({ spot, track: trackOf(spot.track, spot) }))));
    job.wroteFixes(spots.length);
  });
}
