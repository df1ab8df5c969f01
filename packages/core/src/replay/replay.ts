/**
 * Brings everything derived up to date with one write. The result equals a replay of all the facts in
 * (time, id) order, but only what the write made stale is gone over.
 */
import type { Atlas } from '@milestones/atlas/atlas';
import { FOREVER, isPresent } from '../fixes/counted';
import { nameFixes } from '../fixes/spots';
import { replayCrossings } from '../history/replay-crossings';
import type { News } from '../ledger/ledger';
import { regrowStays } from '../records/dismissed-stays';
import { replayRecords } from '../records/replay-records';
import type { EventRow } from '../records/stored-events';
import { replayVisits } from '../regions/replay-visits';
import { readRegionsSeen } from '../regions/sightings';
import { readScope, type Scope } from '../settings/account-settings';
import type { Database } from '../storage/schema';
import { utcDay } from '../time/local-time';
import { replayTrips, tripsSettledBefore } from '../trips/replay-trips';
import { timeOfNth } from './pages';
import { revet } from './revet';
import { readSpans } from './spans';
import { joined, type Stale, type Stretch } from './stale';
import { summarise } from './summarise';

// History's older pages are named as they are read, which keeps a long replay from waiting on the gazetteer.
const EVENTS_NAMED_AT_ONCE = 300;
const SUMMARISING_SHARE = 0.9;

/** The fixes that head History's newest rows: the last of each day's run of a kind, and every kind's last. */
function headsOf(events: readonly EventRow[]): string[] {
  const lastBy = (keyOf: (event: EventRow) => string): EventRow[] => [
    ...new Map(events.map((event) => [keyOf(event), event])).values(),
  ];
  const newest = lastBy((event) => `${event.kind} ${event.local_day}`).sort(
    (a, b) => b.taken_at - a.taken_at,
  );
  return [...lastBy((event) => event.kind), ...newest.slice(0, EVENTS_NAMED_AT_ONCE)].map(
    (event) => event.fix_id,
  );
}

async function summariseAll(
  scope: Scope,
  stretches: Stretch[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const fixes = scope.db.selectFrom('fixes').where(isPresent);
  const first = (onProgress && (await timeOfNth(fixes, 1, '>', -FOREVER))) ?? 0;
  const last = (onProgress && (await timeOfNth(fixes, 1, '<', FOREVER))) ?? 0;
  const share = (time: number): number => Math.max(0, Math.min(1, (time - first) / (last - first + 1)));
  for (const stretch of stretches) {
    await summarise(scope, stretch, (time) => onProgress?.(share(time) * SUMMARISING_SHARE));
  }
}

export async function replay(
  db: Database,
  stale: Stale,
  { borders, places, regions }: Atlas,
  onProgress?: (fraction: number) => void,
): Promise<News> {
  const news: News = { records: [], regions: [] };
  if (stale.fixes.length === 0 && stale.dismissedEvents.size === 0 && !stale.dismissedVisits) return news;

  const scope = await readScope(db);
  await revet(db, stale, borders);
  const changedFixes = joined(stale.fixes);
  await summariseAll(scope, changedFixes, onProgress);

  const { stays, changed } = await regrowStays(scope, stale);
  const changedRecords = joined([...changedFixes, ...changed]);
  const recordsFrom = changedRecords[0]?.from ?? FOREVER;
  const visitsFrom = stale.dismissedVisits ? -FOREVER : (changedFixes[0]?.from ?? FOREVER);
  const tripsFrom = visitsFrom < FOREVER ? await tripsSettledBefore(db, visitsFrom) : FOREVER;
  const spans = await readSpans(db, utcDay(Math.min(recordsFrom, tripsFrom)));
  const shown: string[] = [];

  if (recordsFrom < FOREVER) {
    const change = { from: recordsFrom, to: changedRecords[changedRecords.length - 1].to };
    const records = await replayRecords(scope, change, spans, stays);
    news.records = records.news;
    shown.push(...headsOf(records.events));
  }
  if (visitsFrom < FOREVER) {
    const seen = await readRegionsSeen(db);
    const { visits, fresh } = await replayVisits(scope, visitsFrom, spans, seen);
    const crossings = await replayCrossings(scope, visitsFrom, spans, seen);
    await replayTrips(db, tripsFrom, { spans, seen, places });
    news.regions = fresh.map((visit) => ({
      region: regions.get(visit.level, visit.code),
      fixId: visit.fix_id,
    }));
    shown.push(...[...visits, ...crossings].map((row) => row.fix_id));
  }
  await nameFixes(db, places, shown);
  onProgress?.(1);
  return news;
}
