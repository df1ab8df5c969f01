import type { Mark } from '@milestones/protocol/marks';
import { inChunks } from '../storage/bulk';
import { rowOfMark } from '../storage/marks';
import { reapplyEdits, type Writing } from './store-fixes';

const MARKS_AT_ONCE = 500;

/** Stores the marks that are later than those held, and makes stale whatever they bear on. */
export async function storeMarks(writing: Writing, marks: readonly Mark[], queue: boolean): Promise<void> {
  const { db, stale, changed } = writing;
  for (const chunk of inChunks(marks, MARKS_AT_ONCE)) {
    const stored = await db
      .insertInto('marks')
      .values(chunk.map((mark) => rowOfMark(mark, queue ? writing.now : null)))
      .onConflict((conflict) =>
        conflict
          .columns(['entity', 'id', 'field'])
          .doUpdateSet(({ ref }) => ({
            value: ref('excluded.value'),
            stamp: ref('excluded.stamp'),
            queued_at: ref('excluded.queued_at'),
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
