import type { Mark } from '@milestones/protocol/marks';
import type { Stamp } from '@milestones/protocol/stamp';
import { sql } from 'kysely';
import { isPresent } from '../fixes/counted';
import { parseEventId } from '../ids';
import { readAnnotated } from '../records/annotated';
import { ROWS_AT_ONCE, anyOf } from '../storage/bulk';
import type { Writing } from './store-fixes';
import { storeMarks } from './store-marks';

/** The references to the photos that the removed fixes were read from, so that their thumbnails go everywhere. */
async function removePhotoRefs(writing: Writing, stamp: Stamp): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select marks.id from marks cross join fixes on fixes.id = value ->> 'fixId'
    where entity = 'photo_refs' and field = 'photo' and value ->> 'eventId' is null and fixes.stamp = ${stamp}`.execute(
    writing.db,
  );
  const tombstones = rows.flatMap(({ id }): Mark[] => [
    { entity: 'photo_refs', id, field: 'photo', value: null, stamp },
    { entity: 'photo_refs', id, field: 'thumbUrl', value: null, stamp },
  ]);
  await storeMarks(writing, tombstones, true);
}

/** Tombstones the fixes of `importId`, except for `exemptFixIds` and those whose events have a note or a photo. */
export async function tombstoneImportedFixes(
  writing: Writing,
  importId: string,
  stamp: Stamp,
  exemptFixIds: readonly string[] = [],
): Promise<{ removedCount: number; keptFixIds: string[] }> {
  const { db, stale, changed } = writing;
  const annotatedFixIds = (await readAnnotated(db)).flatMap((id) => parseEventId(id)?.fixId ?? []);
  const idsToKeep = anyOf([...annotatedFixIds, ...exemptFixIds]);
  const imported = db.selectFrom('fixes').select('row').where(isPresent).where('import_id', '=', importId);
  let removedCount = 0;
  for (let after = 0, more = true; more;) {
    const page = imported
      .where('row', '>', after)
      .where('id', 'not in', idsToKeep)
      .orderBy('row')
      .limit(ROWS_AT_ONCE);
    const rows = await db
      .updateTable('fixes')
      .set({ deleted: 1, stamp, queued_at: writing.queuedAt, written_at: null })
      .where('row', 'in', page)
      .returning(['row', 'taken_at', 'source', 'track'])
      .execute();
    for (const row of rows) {
      stale.touchFix(row);
      after = Math.max(after, row.row);
    }
    removedCount += rows.length;
    more = rows.length === ROWS_AT_ONCE;
  }
  if (removedCount > 0) changed.facts = changed.queued = true;
  await removePhotoRefs(writing, stamp);
  const keptRows = await imported.select('id').where('id', 'in', idsToKeep).execute();
  return { removedCount, keptFixIds: keptRows.map(({ id }) => id) };
}
