/**
 * A row's local write time is when this device wrote its current version, by this device's clock. It decides whether
 * the row survives a wipe. Stamps cannot decide that: one clock that runs ahead advances every device's stamps.
 */
import { sql } from 'kysely';
import type { FixesTable } from './schema';

/** The `queued_at` of a row that needs a push but is not a new local write. It precedes every wipe. */
export const QUEUED_WITHOUT_WRITE = 0;

/** Returns null if the current version of `row` came from the server. */
export function getLocalWriteTime(row: Pick<FixesTable, 'queued_at' | 'written_at'>): number | null {
  return row.queued_at === null || row.queued_at === QUEUED_WITHOUT_WRITE ? row.written_at : row.queued_at;
}

/** `getLocalWriteTime` as an SQL expression. */
export const LOCAL_WRITE_TIME = sql<
  number | null
>`coalesce(nullif(queued_at, ${sql.lit(QUEUED_WITHOUT_WRITE)}), written_at)`;
