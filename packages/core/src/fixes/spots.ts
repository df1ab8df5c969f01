import type { PlaceLookup } from '@milestones/atlas/atlas';
import { sql } from 'kysely';
import { anyOf } from '../storage/bulk';
import { E7, areaOfText, fromHundredths, type FixRow } from '../storage/fix-rows';
import { readMarks } from '../storage/marks';
import type { Database } from '../storage/schema';
import type { Spot } from './spot';

export const SPOT_COLUMNS = [
  'id',
  'lat_e7',
  'lon_e7',
  'taken_at',
  'utc_offset_min',
  'altitude_cm',
  'accuracy_cm',
  'vertical_accuracy_cm',
  'source',
  'area',
  'place',
] as const;

export type SpotRow = Pick<FixRow, (typeof SPOT_COLUMNS)[number]>;

async function lookUpPlace(places: PlaceLookup, row: Pick<FixRow, 'lat_e7' | 'lon_e7'>): Promise<string> {
  const place = await places.reverse(row.lat_e7 / E7, row.lon_e7 / E7);
  return JSON.stringify(place ? [place.name, place.city] : []);
}

export function spotOfRow(row: SpotRow, ownName: string | undefined): Spot {
  const [name = null, city = null] = JSON.parse(row.place ?? '[]') as (string | null)[];
  const placeName = ownName ?? name;
  return {
    fixId: row.id,
    lat: row.lat_e7 / E7,
    lon: row.lon_e7 / E7,
    takenAt: row.taken_at,
    utcOffsetMin: row.utc_offset_min,
    altitudeM: fromHundredths(row.altitude_cm),
    accuracyM: fromHundredths(row.accuracy_cm),
    verticalAccuracyM: fromHundredths(row.vertical_accuracy_cm),
    source: row.source,
    ...areaOfText(row.area),
    placeName,
    city: city === placeName ? null : city,
  };
}

/** Gives each fix as the user sees it, by id. The atlas names those that were stored without a name. */
export async function readSpots(
  db: Database,
  places: PlaceLookup,
  fixIds: readonly string[],
): Promise<(fixId: string) => Spot> {
  const rows = await db.selectFrom('fixes').select(SPOT_COLUMNS).where('id', 'in', anyOf(fixIds)).execute();
  const ownNames = await readMarks(db, 'fix_edits', 'placeName', fixIds);
  const spots = new Map<string, Spot>();
  for (const row of rows) {
    const place = row.place ?? (await lookUpPlace(places, row));
    spots.set(row.id, spotOfRow({ ...row, place }, ownNames.get(row.id)));
  }
  return (fixId) => {
    const spot = spots.get(fixId);
    if (!spot) throw new Error('A derived row names a fix that is not stored');
    return spot;
  };
}

/** Stores the atlas's names for some fixes, so that showing them never has to open the gazetteer. */
export async function nameFixes(db: Database, places: PlaceLookup, fixIds: readonly string[]): Promise<void> {
  if (fixIds.length === 0) return;
  const rows = await db
    .selectFrom('fixes')
    .select(['id', 'lat_e7', 'lon_e7'])
    .where('id', 'in', anyOf(fixIds))
    .where('place', 'is', null)
    .execute();
  if (rows.length === 0) return;
  const names: Record<string, string> = {};
  for (const row of rows) names[row.id] = await lookUpPlace(places, row);
  await sql`update fixes set place = names.value
    from json_each(${JSON.stringify(names)}) as names where fixes.id = names.key`.execute(db);
}
