import { anyOf, inChunks } from '../storage/bulk';
import { fixOfRow, type FixRow, type FixVersion } from '../storage/fix-rows';
import type { Database } from '../storage/schema';
import { QUEUED_WITHOUT_WRITE } from '../storage/write-time';
import { readImportStates, readRecordedOrigins, type FixOrigin } from './fix-origins';
import type { Stamps } from './stamps';
import { saveFixVersions, type Writing } from './store-fixes';

/** Returns the fixes among `fixIds` whose import has deleted them, or is in `undoneIds`. */
function readOrphanedRows(db: Database, fixIds: string[], undoneIds: Set<string>): Promise<FixRow[]> {
  return db
    .selectFrom('fixes')
    .selectAll()
    .where('id', 'in', anyOf(fixIds))
    .where('import_id', 'is not', null)
    .where(({ or, eb }) => or([eb('deleted', '=', 1), eb('import_id', 'in', anyOf([...undoneIds]))]))
    .execute();
}

/** Moves each fix of an undone import to a recorded origin that is active, and restores the fix if it was deleted. */
export async function reassignOrphanedFixes(writing: Writing, stamps: Stamps): Promise<void> {
  const originsByFixId = await readRecordedOrigins(writing.db);
  const { activeImports, undoneIds } = await readImportStates(writing.db);

  /** A tombstone can arrive before its import's summary, so the import of `row` itself is never a candidate. */
  function findActiveOrigin(row: FixRow): FixOrigin | undefined {
    return originsByFixId
      .get(row.id)
      ?.find(
        ({ importId }) => importId === null || (importId !== row.import_id && activeImports.has(importId)),
      );
  }

  function createReassignedVersion(row: FixRow, origin: FixOrigin): FixVersion {
    // A current stamp would be later than the user's removal of the fix's photo, and `sourcePhoto` would show it again.
    const stamp = stamps.createSuccessor(row.stamp);
    // The fix takes the write time of its new import, so that it survives a wipe only if that import does.
    const writeTime = origin.importId === null ? null : activeImports.get(origin.importId)?.writeTime;
    return {
      fix: { ...fixOfRow(row), ...origin, deleted: false, stamp },
      queuedAt: writeTime ?? QUEUED_WITHOUT_WRITE,
      writtenAt: null,
    };
  }

  for (const fixIds of inChunks([...originsByFixId.keys()])) {
    const rows = await readOrphanedRows(writing.db, fixIds, undoneIds);
    const versions = rows.flatMap((row) => {
      const origin = findActiveOrigin(row);
      return origin ? [createReassignedVersion(row, origin)] : [];
    });
    await saveFixVersions(writing, versions, new Map(rows.map((row) => [row.id, row])));
  }
}
