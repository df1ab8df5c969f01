import type { Mark } from '@milestones/protocol/marks';
import { sql } from 'kysely';
import { inChunks, tableOf } from '../storage/bulk';
import { rowOfMark } from '../storage/marks';
import type { Database, MarksTable } from '../storage/schema';
import { reapplyEdits, type Writing } from './store-fixes';
import { archiveLocalWrites } from './superseded-writes';

const MARKS_AT_ONCE = 500;

/** Returns the stored rows that have an earlier stamp than their counterparts in `marks`. */
async function readSupersededMarks(db: Database, marks: readonly Mark[]): Promise<MarksTable[]> {
  const incoming = tableOf(marks.map(({ entity, id, field, stamp }) => [entity, id, field, stamp]));
  const { rows } = await sql<MarksTable>`
    select marks.* from ${incoming} as incoming cross join marks
    on (entity, id, field) = (incoming.value ->> 0, incoming.value ->> 1, incoming.value ->> 2)
    where stamp < incoming.value ->> 3`.execute(db);
  return rows;
}

/** Stores the marks that are later than those held, and makes stale whatever they bear on. */
export async function storeMarks(writing: Writing, marks: readonly Mark[], queue: boolean): Promise<void> {
  const { db, stale, changed } = writing;
  for (const chunk of inChunks(marks, MARKS_AT_ONCE)) {
    if (!queue) await archiveLocalWrites(db, await readSupersededMarks(db, chunk));
    const stored = await db
      .insertInto('marks')
      .values(chunk.map((mark) => rowOfMark(mark, queue ? writing.queuedAt : null)))
      .onConflict((conflict) =>
        conflict
          .columns(['entity', 'id', 'field'])
          .doUpdateSet(({ ref }) => ({
            value: ref('excluded.value'),
            stamp: ref('excluded.stamp'),
            queued_at: ref('excluded.queued_at'),
            written_at: null,
          }))
          .whereRef('excluded.stamp', '>', 'marks.stamp'),
      )
      .returning(['entity', 'id', 'field'])
      .execute();

    const editedFixes: string[] = [];
    for (const { entity, id, field } of stored) {
      changed.facts = true;
      changed.queued ||= queue;
      changed.marks.add(entity);
      if (field === 'home' || field === 'countFlights') stale.touchAll();
      else if (entity === 'fix_edits' && field !== 'placeName') editedFixes.push(id);
      else if (entity === 'record_events' && field === 'dismissal') stale.dismissedEvents.add(id);
      else if (entity === 'region_visits') stale.dismissedVisits = true;
    }
    await reapplyEdits(writing, editedFixes);
  }
}
