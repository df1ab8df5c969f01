/**
 * Archives the local versions of fixes and marks that a pull overwrites.
 *
 * A server that is restored to a backup from before a wipe serves wiped rows until the wipe is repeated. Such a row
 * can overwrite a local write made after the wipe. The repeated wipe then deletes the row, and the archive holds the
 * only copy of the local write.
 */
import type { Facts } from '@milestones/protocol/api/sync';
import type { Fix } from '@milestones/protocol/fix';
import type { Mark } from '@milestones/protocol/marks';
import { insertRows } from '../storage/bulk';
import { fixOfRow, type FixRow } from '../storage/fix-rows';
import { markOfRow } from '../storage/marks';
import type { Database, MarksTable } from '../storage/schema';
import { getLocalWriteTime } from '../storage/write-time';
import { DAY_MS } from '../time/local-time';

const RETENTION_MS = 90 * DAY_MS;

/** Skips the rows that were not written on this device. */
export async function archiveLocalWrites(
  db: Database,
  rows: readonly (FixRow | MarksTable)[],
): Promise<void> {
  const archiveRows = rows.flatMap((row) => {
    const writeTime = getLocalWriteTime(row);
    if (writeTime === null) return [];
    const fact = 'entity' in row ? markOfRow(row) : fixOfRow(row);
    return [{ written_at: writeTime, fact: JSON.stringify(fact) }];
  });
  await insertRows(db, 'superseded_writes', archiveRows);
}

/** Returns the archived facts whose write time is later than `time`, keyed by write time in ascending order. */
export async function readSupersededWritesAfter(db: Database, time: number): Promise<Map<number, Facts>> {
  const rows = await db
    .selectFrom('superseded_writes')
    .selectAll()
    .where('written_at', '>', time)
    .orderBy('written_at')
    .execute();
  const factsByWriteTime = new Map<number, Facts>();
  for (const row of rows) {
    const facts = factsByWriteTime.get(row.written_at) ?? { fixes: [], marks: [] };
    const fact = JSON.parse(row.fact) as Fix | Mark;
    if ('entity' in fact) facts.marks.push(fact);
    else facts.fixes.push(fact);
    factsByWriteTime.set(row.written_at, facts);
  }
  return factsByWriteTime;
}

export async function deleteExpiredSupersededWrites(db: Database, now: number): Promise<void> {
  await db
    .deleteFrom('superseded_writes')
    .where('written_at', '<', now - RETENTION_MS)
    .execute();
}

export async function clearSupersededWrites(db: Database): Promise<void> {
  await db.deleteFrom('superseded_writes').execute();
}
