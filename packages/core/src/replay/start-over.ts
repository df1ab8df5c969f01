import type { Borders } from '@milestones/atlas/atlas';
import { sql } from 'kysely';
import { isPresent } from '../fixes/counted';
import { isOnTrack } from '../fixes/stored-track';
import { ALL_KINDS } from '../records/kinds';
import { readColumns } from '../storage/bulk';
import { deviceState } from '../storage/device-state';
import { E7, areaText } from '../storage/fix-rows';
import type { Database } from '../storage/schema';
import { ALL_TIME, type Stale } from './stale';

/** Raise this with any change to the rules, and every device derives its tables again when it next opens. */
const RULES_VERSION = 1;
const DERIVED_TABLES = [
  'spans',
  'record_events',
  'dismissed_stays',
  'region_visits',
  'crossings',
  'trips',
] as const;
const ROWS_PER_PAGE = 10_000;

const derivedWith = deviceState('derived-with', '');

const versionOf = (borders: Borders): string => `${RULES_VERSION} ${ALL_KINDS.join()} ${borders.version}`;

export const isDerivedWith = async (db: Database, borders: Borders): Promise<boolean> =>
  (await derivedWith.get(db)) === versionOf(borders);

async function relocate(db: Database, borders: Borders): Promise<void> {
  const last = await db.selectFrom('fixes').select('row').orderBy('row', 'desc').limit(1).executeTakeFirst();
  for (let from = 0; from <= (last?.row ?? -1); from += ROWS_PER_PAGE) {
    const page = db
      .selectFrom('fixes')
      .where('row', '>=', from)
      .where('row', '<', from + ROWS_PER_PAGE);
    const fixes = await readColumns(db, page, ['id', 'lat_e7', 'lon_e7', 'area']);
    const moved: Record<string, string> = {};
    fixes.id.forEach((id, at) => {
      const area = areaText(borders.locate(fixes.lat_e7[at] / E7, fixes.lon_e7[at] / E7));
      if (area !== fixes.area[at]) moved[id] = area;
    });
    await sql`update fixes set area = moved.value
      from json_each(${JSON.stringify(moved)}) as moved where fixes.id = moved.key`.execute(db);
  }
  await db.updateTable('fixes').set({ place: null }).where('place', 'is not', null).execute();
}

/** Throws away all that is derived, so that the replay makes it from the facts alone, with today's atlas and rules. */
export async function startOver(db: Database, stale: Stale, borders: Borders): Promise<void> {
  for (const table of DERIVED_TABLES) await db.deleteFrom(table).execute();
  await relocate(db, borders);
  const tracks = await db
    .selectFrom('fixes')
    .select('track')
    .distinct()
    .where(isPresent)
    .where(isOnTrack)
    .execute();
  for (const { track } of tracks) stale.tracks.set(track, [{ ...ALL_TIME }]);
  stale.touchAll();
  await derivedWith.set(db, versionOf(borders));
}
