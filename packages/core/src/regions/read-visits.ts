import type { Atlas } from '@milestones/atlas/atlas';
import { readSpots } from '../fixes/spots';
import { visitId } from '../ids';
import type { Days } from '../replay/spans';
import { readColumns } from '../storage/bulk';
import type { Database } from '../storage/schema';
import type { Visit } from './regions';
import type { VisitRow } from './replay-visits';
import { readRegionsSeen, type RegionKey } from './sightings';

export async function visitsOfRows(db: Database, atlas: Atlas, rows: readonly VisitRow[]): Promise<Visit[]> {
  if (rows.length === 0) return [];
  const spotOf = await readSpots(
    db,
    atlas.places,
    rows.map((row) => row.fix_id),
  );
  return rows.map(({ level, code, fix_id: fixId }) => ({
    id: visitId(level, code),
    region: atlas.regions.get(level, code),
    spot: spotOf(fixId),
  }));
}

/** The local days on which the traveller was in each region, by visit id. */
export async function readRegionDays(
  db: Database,
  { first, last }: Days,
): Promise<Map<string, RegionKey & { days: Set<number> }>> {
  const seen = await readRegionsSeen(db);
  const query = db
    .selectFrom('spans')
    .where(({ between }) => between('utc_day', first - 1, last + 1))
    .where(({ between }) => between('local_day', first, last))
    .where('left_behind', '=', 0);
  const spans = await readColumns(db, query, ['area', 'track', 'last_at', 'local_day']);
  const regions = new Map<string, RegionKey & { days: Set<number> }>();
  spans.area.forEach((area, at) => {
    for (const key of seen(area, spans.track[at], spans.last_at[at])) {
      let region = regions.get(key.id);
      if (!region) regions.set(key.id, (region = { ...key, days: new Set() }));
      region.days.add(spans.local_day[at]);
    }
  });
  return regions;
}
