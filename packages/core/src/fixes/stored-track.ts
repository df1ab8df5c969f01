import { sql, type SqlBool } from 'kysely';
import { timeOfNth, type FixQuery } from '../replay/pages';
import type { Stretch } from '../replay/stale';
import { readColumns } from '../storage/bulk';
import { E7 } from '../storage/fix-rows';
import type { Database } from '../storage/schema';
import { FOREVER, isPresent } from './counted';
import type { Track } from './track';
import { CONTEXT } from './vet';

export interface StoredTrack extends Track {
  row: number[];
  vetted: number[];
}

// Spelled out, as in the index that it has to match.
export const isOnTrack = sql<SqlBool>`source in ('tracked', 'file')`;

/** The fixes that the speed rules see. One that the user has corrected is theirs, and no longer the receiver's. */
export const fixesOfTrack = (db: Database, track: string): FixQuery =>
  db
    .selectFrom('fixes')
    .where(isPresent)
    .where('track', '=', track)
    .where(isOnTrack)
    .where('uncorrected', 'is', null);

/** A stretch, and as many fixes beyond each end as a verdict can depend on. */
export const withNeighbours = async (fixes: FixQuery, { from, to }: Stretch): Promise<Stretch> => ({
  from: (await timeOfNth(fixes, CONTEXT.fixes, '<', from)) ?? -FOREVER,
  to: (await timeOfNth(fixes, CONTEXT.fixes, '>', to)) ?? FOREVER,
});

export async function readTrack(db: Database, fixes: FixQuery, { from, to }: Stretch): Promise<StoredTrack> {
  const columns = await readColumns(
    db,
    fixes
      .where('taken_at', '>=', from)
      .where('taken_at', '<=', to)
      .orderBy('taken_at')
      .orderBy('sequence')
      .orderBy('id'),
    ['row', 'vetted', 'taken_at', 'lat_e7', 'lon_e7', 'altitude_cm', 'speed_cmps', 'flight'],
  );
  const scaled = (column: (number | null)[], scale: number): number[] =>
    column.map((value) => (value ?? NaN) / scale);
  return {
    row: columns.row,
    vetted: columns.vetted,
    takenAt: columns.taken_at,
    lat: scaled(columns.lat_e7, E7),
    lon: scaled(columns.lon_e7, E7),
    altitudeM: scaled(columns.altitude_cm, 100),
    speedMps: scaled(columns.speed_cmps, 100),
    flight: columns.flight,
  };
}
