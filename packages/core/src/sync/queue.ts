/** The push queue is no table of its own: it is the fixes and marks whose `queued_at` is set. */
import type { Facts, Receipt } from '@milestones/protocol/api/sync';
import { sql } from 'kysely';
import { anyOf } from '../storage/bulk';
import { fixOfRow, type FixRow } from '../storage/fix-rows';
import { markOfRow } from '../storage/marks';
import type { Database, MarksTable } from '../storage/schema';
import { LOCAL_WRITE_TIME, QUEUED_WITHOUT_WRITE } from '../storage/write-time';
import { refuse, requeueRefused } from './refusals';
import { withSync } from './sync-tables';

type Queued = { queued_at: number };

export interface Batch {
  fixes: (FixRow & Queued & { version: string })[];
  marks: (MarksTable & Queued)[];
}

const MEASURED = [
  'lat_e7',
  'lon_e7',
  'taken_at',
  'utc_offset_min',
  'sequence',
  'altitude_cm',
  'uncorrected',
  'accuracy_cm',
  'vertical_accuracy_cm',
  'speed_cmps',
  'flight',
];
const ENTERED = ['row', 'id', 'source', 'track', 'import_id', 'thresholds', 'deleted', 'stamp', 'queued_at'];

/** A mark's stamp is its version. A fix's measurement can improve under the same stamp. */
const FIX_VERSION = sql.raw(`fixes.id || stamp || json_array(${MEASURED.join()})`);
/** One JSON text crosses from SQLite much faster than its values one by one. */
const FIX_PAIRS = sql.raw([...MEASURED, ...ENTERED].map((name) => `'${name}', ${name}`).join());

/**
 * Marks go first, so that a note does not wait behind an import, and a restore meets home before the fixes.
 * @param taken Batches that are on their way, whose rows are passed over.
 */
export async function nextBatch(db: Database, limit: number, taken: Batch[]): Promise<Batch> {
  const takenMarks = taken.flatMap(({ marks }) => marks.map(({ entity, id, field }) => entity + id + field));
  const lastTakenRow = Math.max(0, ...taken.map(({ fixes }) => fixes.at(-1)?.row ?? 0));
  const marks = await db
    .selectFrom('marks')
    .selectAll()
    .where('queued_at', 'is not', null)
    .where(sql`entity || id || field`, 'not in', anyOf(takenMarks))
    .orderBy('queued_at')
    .limit(limit)
    .$narrowType<Queued>()
    .execute();
  const { rows } = await sql<{ fixes: string }>`
    select json_group_array(json_object(${FIX_PAIRS}, 'version', ${FIX_VERSION})) as fixes from (
      select * from fixes where queued_at is not null and row > ${lastTakenRow}
      order by row limit ${limit - marks.length}
    ) as fixes`.execute(db);
  return { marks, fixes: JSON.parse(rows[0].fixes) as Batch['fixes'] };
}

export const factsOf = ({ fixes, marks }: Batch): Facts => ({
  fixes: fixes.map(fixOfRow),
  marks: marks.map(markOfRow),
});

/** Takes out exactly the versions that were sent, so a row that changed meanwhile stays in. */
export async function dequeue(
  db: Database,
  { fixes, marks }: Batch,
  refused: Receipt['refused'],
): Promise<void> {
  const sentFixes = JSON.stringify(fixes.map(({ row, version }) => [row, version]));
  await sql`
    update fixes set written_at = ${LOCAL_WRITE_TIME}, queued_at = null where row in (
      select row from json_each(${sentFixes}) as sent cross join fixes on row = sent.value ->> 0
      where ${FIX_VERSION} = sent.value ->> 1)`.execute(db);

  const sentMarks = JSON.stringify(marks.map(({ entity, id, field, stamp }) => [entity, id, field, stamp]));
  await sql`
    update marks set written_at = ${LOCAL_WRITE_TIME}, queued_at = null where (entity, id, field, stamp) in (
      select value ->> 0, value ->> 1, value ->> 2, value ->> 3 from json_each(${sentMarks}))`.execute(db);

  for (const { list, index, reason } of refused) {
    const row = list === 'marks' ? marks[index] : ({ ...fixes[index], entity: 'fixes', field: '' } as const);
    const { entity, id, field, stamp, queued_at } = row;
    await refuse(db, { entity, id, field, stamp, queued_at, reason });
  }
}

export async function countQueued(db: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select (select count(*) from fixes where queued_at is not null)
      + (select count(*) from marks where queued_at is not null) as count`.execute(db);
  return rows[0].count;
}

export async function hasQueuedImportedFixes(db: Database): Promise<boolean> {
  const row = await db
    .selectFrom('fixes')
    .select('row')
    .where('queued_at', 'is not', null)
    .where('import_id', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** For a server that may lack anything. The rows count as written long ago, so that any wipe takes them. */
export async function requeueAll(db: Database): Promise<void> {
  await requeueRefused(db);
  for (const table of ['fixes', 'marks'] as const) {
    await db
      .updateTable(table)
      .set({ queued_at: QUEUED_WITHOUT_WRITE })
      .where('queued_at', 'is', null)
      .execute();
  }
  await withSync(db).deleteFrom('sync_thumbnails').execute();
}

/** For an account that the history is entering now, so that no earlier wipe of that account can take it. */
export async function queueAsNew(db: Database, now: number): Promise<void> {
  for (const table of ['fixes', 'marks'] as const)
    await db.updateTable(table).set({ queued_at: now }).execute();
}

/** Queues the rows whose local write time is later than `time`, including those that were already pushed. */
export async function requeueWrittenAfter(db: Database, time: number): Promise<void> {
  for (const table of ['fixes', 'marks'] as const) {
    await db
      .updateTable(table)
      .set({ queued_at: LOCAL_WRITE_TIME })
      .where(LOCAL_WRITE_TIME, '>', time)
      .execute();
  }
}
