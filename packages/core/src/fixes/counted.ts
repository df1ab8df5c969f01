import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Thresholds } from '../records/kinds';
import { ROWS_AT_ONCE, anyOf, readColumns } from '../storage/bulk';
import { E7, thresholdsOfText } from '../storage/fix-rows';
import type { Database, Tables } from '../storage/schema';
import type { LocalTime } from '../time/local-time';
import { AIRBORNE, GROUNDED } from './track';

/** What the record rule needs of a fix. */
export interface JudgedFix {
  id: string;
  takenAt: number;
  lat: number;
  lon: number;
  /** NaN where there is none. */
  altitudeM: number;
  track: string;
  thresholds: Thresholds;
}

export interface CountedFix extends JudgedFix, LocalTime {
  area: string;
}

/** The order in which the history is replayed. */
export const byTime = (a: JudgedFix, b: JudgedFix): number => a.takenAt - b.takenAt || (a.id < b.id ? -1 : 1);

/** What a `CountedFix` is made from, beside its id. */
export const COUNTED_COLUMNS = [
  'taken_at',
  'utc_offset_min',
  'lat_e7',
  'lon_e7',
  'altitude_cm',
  'track',
  'area',
  'thresholds',
] as const;

/** A database, with the one setting that decides which of its fixes count. */
export interface Counting {
  db: Database;
  countFlights: boolean;
}

/** Later than any fix. Its negative is earlier than any. */
export const FOREVER = 1e14;

// Spelled out, since SQLite uses a partial index only where it can see the index's own condition.
export const isPresent = sql<SqlBool>`deleted = 0`;

export function isCounted(countFlights: boolean): RawBuilder<SqlBool> {
  const passing = sql.raw(countFlights ? `in (${GROUNDED}, ${AIRBORNE})` : `= ${GROUNDED}`);
  return sql<SqlBool>`${isPresent} and coalesce(verdict = 'count', vetted ${passing})`;
}

export const countedFixes = ({ db, countFlights }: Counting): SelectQueryBuilder<Tables, 'fixes', object> =>
  db.selectFrom('fixes').where(isCounted(countFlights));

async function readCounted(db: Database, query: ReturnType<typeof countedFixes>): Promise<CountedFix[]> {
  const columns = await readColumns(db, query, ['id', ...COUNTED_COLUMNS]);
  return columns.id.map((id, at): CountedFix => ({
    id,
    takenAt: columns.taken_at[at],
    utcOffsetMin: columns.utc_offset_min[at],
    lat: columns.lat_e7[at] / E7,
    lon: columns.lon_e7[at] / E7,
    altitudeM: (columns.altitude_cm[at] ?? NaN) / 100,
    track: columns.track[at],
    area: columns.area[at],
    thresholds: thresholdsOfText(columns.thresholds[at]),
  }));
}

/** The counted fixes of some instants, in (time, id) order. */
export const countedAt = (counting: Counting, times: number[]): Promise<CountedFix[]> =>
  readCounted(
    counting.db,
    countedFixes(counting).where('taken_at', 'in', anyOf(times)).orderBy('taken_at').orderBy('id'),
  );

/**
 * Counted fixes from one time to another, both included, in (time, id) order: backwards if `to` is the earlier.
 * Pages start small unless told, because most callers find what they want in the first few fixes.
 */
export async function* scanCounted(
  counting: Counting,
  from: number,
  to: number,
  firstPage = 16,
): AsyncGenerator<CountedFix[]> {
  const [direction, beyond, within] =
    to >= from ? (['asc', '>', '<='] as const) : (['desc', '<', '>='] as const);
  let after = { takenAt: from, id: to >= from ? '' : '~' };
  for (let size = firstPage; ; size = Math.min(size * 8, ROWS_AT_ONCE)) {
    const query = countedFixes(counting)
      .where(sql<SqlBool>`(taken_at, id) ${sql.raw(beyond)} (${after.takenAt}, ${after.id})`)
      .where('taken_at', within, to)
      .orderBy('taken_at', direction)
      .orderBy('id', direction)
      .limit(sql.lit(size));
    const page = await readCounted(counting.db, query);
    if (page.length > 0) yield page;
    if (page.length < size) return;
    after = page[size - 1];
  }
}

export async function firstCounted(counting: Counting): Promise<CountedFix | null> {
  for await (const [first] of scanCounted(counting, -FOREVER, FOREVER)) return first;
  return null;
}
