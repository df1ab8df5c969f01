/**
 * A backup can undo a wipe. Until a device that knows of the wipe repeats it, the server takes pushes as usual, and
 * the repeat then deletes those too. So a device remembers when it wrote what it has pushed, and can tell its rows
 * that came after the wipe from those that came before. Stamps cannot: one clock that runs ahead pulls them all along.
 */
import { sql } from 'kysely';
import type { Database } from '../storage/schema';
import { DAY_MS } from '../time/local-time';
import { withSync } from './sync-tables';

const REMEMBERED_MS = 90 * DAY_MS;

export async function rememberWrites(
  db: Database,
  rows: { stamp: string; queued_at: number }[],
): Promise<void> {
  const times = Object.fromEntries(
    rows.filter((row) => row.queued_at > 0).map((row) => [row.stamp, row.queued_at]),
  );
  await sql`insert or ignore into sync_writes select key, value from json_each(${JSON.stringify(times)})`.execute(
    db,
  );
}

export async function forgetOldWrites(db: Database, now: number): Promise<void> {
  await withSync(db)
    .deleteFrom('sync_writes')
    .where('written_at', '<', now - REMEMBERED_MS)
    .execute();
}

export async function requeueWrittenAfter(db: Database, time: number): Promise<void> {
  for (const table of ['fixes', 'marks']) {
    await sql`
      update ${sql.table(table)} as fact set queued_at = written_at from sync_writes
      where fact.stamp = sync_writes.stamp and written_at > ${time}`.execute(db);
  }
}
