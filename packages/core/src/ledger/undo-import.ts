import { sql } from 'kysely';
import { anyOf } from '../storage/bulk';
import { deviceState } from '../storage/device-state';
import { isEntity, readMark } from '../storage/marks';
import type { Database } from '../storage/schema';
import type { ImportRemoval } from './ledger';
import { reassignOrphanedFixes } from './reassign-fixes';
import { tombstoneImportedFixes } from './remove-import';
import type { Stamps } from './stamps';
import type { Writing } from './store-fixes';
import { storeMarks } from './store-marks';

/**
 * The imports that were undone on this device, by id, with the fixes that each undo kept. More fixes of such an import
 * can arrive later. Only this device can tell them from the kept ones, so only this device deletes them.
 */
export const localUndos = deviceState<Partial<Record<string, { keptFixIds: string[] }>>>('local-undos', {});

/** Returns the ids of the fixes that `importId` added, among those that have a recorded origin. */
async function readOverlappingFixIds(db: Database, importId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct fixes.id from marks cross join json_each(marks.value, '$.fixIds') as listed
    cross join fixes on fixes.id = listed.value
    where ${isEntity('fix_origins')} and ${importId} in (marks.value ->> 'importId', fixes.import_id)`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}

async function countFixesOfOtherOrigins(db: Database, fixIds: string[], importId: string): Promise<number> {
  const { fixCount } = await db
    .selectFrom('fixes')
    .select(({ fn }) => fn.countAll<number>().as('fixCount'))
    .where('id', 'in', anyOf(fixIds))
    .where('deleted', '=', 0)
    .where('import_id', 'is not', importId)
    .executeTakeFirstOrThrow();
  return fixCount;
}

/** Implements `Write.removeImport`. */
export async function undoImport(writing: Writing, stamps: Stamps, importId: string): Promise<ImportRemoval> {
  const { db } = writing;
  const hasSummary = (await readMark(db, 'imports', importId, 'summary')) !== null;
  if (hasSummary) {
    const stamp = stamps.next();
    await storeMarks(
      writing,
      [{ entity: 'imports', id: importId, field: 'summary', value: null, stamp }],
      true,
    );
  }

  const overlappingIds = await readOverlappingFixIds(db, importId);
  await reassignOrphanedFixes(writing, stamps);
  const { removedCount, keptFixIds } = await tombstoneImportedFixes(writing, importId, stamps.next());
  if (hasSummary) await localUndos.set(db, { ...(await localUndos.get(db)), [importId]: { keptFixIds } });

  const sharedCount = await countFixesOfOtherOrigins(db, overlappingIds, importId);
  return { removedCount, keptCount: keptFixIds.length, sharedCount };
}

/** Deletes the fixes of `importId` that arrived after this device undid it. */
export async function repeatLocalUndo(writing: Writing, stamps: Stamps, importId: string): Promise<void> {
  const localUndo = (await localUndos.get(writing.db))[importId];
  if (localUndo) await tombstoneImportedFixes(writing, importId, stamps.next(), localUndo.keptFixIds);
}
