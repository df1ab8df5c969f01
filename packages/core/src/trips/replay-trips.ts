import type { PlaceLookup } from '@milestones/atlas/atlas';
import { sql } from 'kysely';
import { isStruckOut, type RegionsSeen } from '../regions/sightings';
import { startOfDay } from '../replay/pages';
import type { Span } from '../replay/spans';
import { insertRows } from '../storage/bulk';
import { areaOfText } from '../storage/fix-rows';
import type { Database, Tables } from '../storage/schema';
import { utcDay } from '../time/local-time';
import { SILENCE_MS, findTrips } from './find-trips';
import { NAMING_STOPS, stopsOf, type Stop } from './stops';

/** The latest time before a change at which no trip was open, or could be reopened by it. */
export async function tripsSettledBefore(db: Database, change: number): Promise<number> {
  const previous = await db
    .selectFrom('spans')
    .select('first_at')
    .where('utc_day', '<', utcDay(change))
    .orderBy('utc_day', 'desc')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  const open = await db
    .selectFrom('trips')
    .select('started_at')
    .where('ended_at', '>=', (previous?.first_at ?? startOfDay(change)) - SILENCE_MS)
    .orderBy('started_at')
    .limit(1)
    .executeTakeFirst();
  return Math.min(startOfDay(change), open?.started_at ?? Infinity);
}

const keyOf = ({ lat, lon }: Stop): string => `${lat},${lon}`;

async function rowOfTrip(
  spans: Span[],
  nameOf: (stop: Stop) => Promise<string | null>,
): Promise<Tables['trips']> {
  const stops = stopsOf(spans);
  for (const stop of stops.slice(0, NAMING_STOPS)) stop.name = await nameOf(stop);
  return {
    started_at: spans[0].firstAt,
    ended_at: spans.reduce((latest, span) => Math.max(latest, span.lastAt), -Infinity),
    // Not simply those of the first and last span: dates run backwards across the date line.
    from_day: spans.reduce((first, span) => Math.min(first, span.localDay), Infinity),
    to_day: spans.reduce((last, span) => Math.max(last, span.localDay), -Infinity),
    countries: JSON.stringify([...new Set(spans.flatMap(({ area }) => areaOfText(area).country ?? []))]),
    stops: JSON.stringify(stops),
  };
}

/** Finds the trips again from a time that `tripsSettledBefore` gave. */
export async function replayTrips(
  db: Database,
  from: number,
  { spans, seen, places }: { spans: readonly Span[]; seen: RegionsSeen; places: PlaceLookup },
): Promise<void> {
  const later = spans.filter((span) => span.firstAt >= from);
  const { trips, leftBehind } = findTrips(later, (span) => isStruckOut(seen, span, span.lastAt));

  const replaced = await db.deleteFrom('trips').where('started_at', '>=', from).returning('stops').execute();
  const known = new Map(
    replaced.flatMap(({ stops }) => JSON.parse(stops) as Stop[]).map((stop) => [keyOf(stop), stop.name]),
  );
  const nameOf = async (stop: Stop): Promise<string | null> => {
    const name = known.get(keyOf(stop));
    if (name !== undefined) return name;
    const place = await places.reverse(stop.lat, stop.lon);
    return place && (place.kind === 'park' ? place.name : (place.city ?? place.name));
  };
  const rows: Tables['trips'][] = [];
  for (const trip of trips) rows.push(await rowOfTrip(trip, nameOf));
  await insertRows(db, 'trips', rows);

  const flipped = later.filter((span) => span.leftBehind !== leftBehind.has(span));
  if (flipped.length === 0) return;
  const keys = JSON.stringify(flipped.map((span) => [span.utcDay, span.position]));
  await sql`update spans set left_behind = 1 - left_behind
    where (utc_day, position) in (select value ->> 0, value ->> 1 from json_each(${keys}))`.execute(db);
}
