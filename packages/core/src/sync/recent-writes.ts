/**
 * A backup can undo a wipe. Until a device that knows of the wipe repeats it, the server takes pushes as usual, and
 * the repeat then deletes those too. So a device remembers when it wrote what it has pushed, and can tell its rows
 * that came after the wipe from those that came before. Stamps cannot: one clock that runs ahead pulls them all along.
 */
import { sql } from 'kysely';
import type { Database } from '../storage/schema';
import { DAY_MS } from '../time/local-time';
import type { Batch } from './queue';
import { withSync } from './sync-tables';

const REMEMBERED_MS = 90 * DAY_MS;

export async function rememberWrites(db: Database, { fixes, marks }: Batch): Promise<void> {
  const runs = new Map<string, [writtenAt: number, stamp: string, firstId: string, lastId: string]>();
  for (const { queued_at, stamp, id } of [...fixes, ...marks]) {
    const key = `${stamp}${queued_at}`;
    const [, , first = id, last = id] = runs.get(key) ?? [];
    runs.set(key, [queued_at, stamp, id < first ? id : first, id > last ? id : last]);
  }
  await sql`
    insert or ignore into sync_writes select value ->> 0, value ->> 1, value ->> 2, value ->> 3
    from json_each(${JSON.stringify([...runs.values()])})`.execute(db);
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
      where written_at > ${time} and id between first_id and last_id
        and fact.stamp = sync_writes.stamp`.execute(db);
  }
}
