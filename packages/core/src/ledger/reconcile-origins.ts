/** Enforces one invariant across devices: a fix exists while any of its origins is active. */
import { anyOf, inChunks } from '../storage/bulk';
import { deviceState } from '../storage/device-state';
import { fixOfRow, type FixRow, type FixVersion } from '../storage/fix-rows';
import type { Database } from '../storage/schema';
import { getLocalWriteTime, QUEUED_WITHOUT_WRITE } from '../storage/write-time';
import { readImportStates, readRecordedOrigins, recordStagedOrigins, type FixOrigin } from './fix-origins';
import { removeImport } from './remove-import';
import type { Stamps } from './stamps';
import { saveFixVersions, type Writing } from './store-fixes';

/** Persisted, because a pull spans several transactions and can be interrupted. */
const pendingReconciliation = deviceState<{ undoneImportIds: string[] } | null>(
  'pending-reconciliation',
  null,
);

export async function isReconciliationPending(db: Database): Promise<boolean> {
  return (await pendingReconciliation.get(db)) !== null;
}

/** @param undoneImportIds The imports that were active on this device until a merge deleted their summaries. */
export async function scheduleReconciliation(db: Database, undoneImportIds: string[]): Promise<void> {
  const earlierIds = (await pendingReconciliation.get(db))?.undoneImportIds ?? [];
  await pendingReconciliation.set(db, { undoneImportIds: [...earlierIds, ...undoneImportIds] });
}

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

function createReassignedVersion(row: FixRow, origin: FixOrigin, stamps: Stamps): FixVersion {
  // A current stamp would be later than the user's removal of the fix's photo, and `sourcePhoto` would show it again.
  const stamp = stamps.createSuccessor(row.stamp);
  return {
    fix: { ...fixOfRow(row), ...origin, deleted: false, stamp },
    // The write time is unchanged, so that a reassignment does not make a fix survive a wipe.
    queuedAt: getLocalWriteTime(row) ?? QUEUED_WITHOUT_WRITE,
    writtenAt: null,
  };
}

/**
 * Moves each fix of an undone import to a recorded origin that is active, and restores the fix if it was deleted.
 * Returns the previous import id of each moved fix.
 */
export async function reassignOrphanedFixes(writing: Writing, stamps: Stamps): Promise<(string | null)[]> {
  const originsByFixId = await readRecordedOrigins(writing.db);
  if (originsByFixId.size === 0) return [];
  const { activeIds, undoneIds } = await readImportStates(writing.db);
  const previousImportIds: (string | null)[] = [];

  for (const fixIds of inChunks([...originsByFixId.keys()])) {
    const rows = await readOrphanedRows(writing.db, fixIds, undoneIds);
    const versions: FixVersion[] = [];
    for (const row of rows) {
      // A tombstone can arrive before its import's summary, so the row's own import is never a candidate.
      const activeOrigin = originsByFixId
        .get(row.id)
        ?.find(
          ({ importId }) => importId === null || (importId !== row.import_id && activeIds.has(importId)),
        );
      if (!activeOrigin) continue;
      versions.push(createReassignedVersion(row, activeOrigin, stamps));
      previousImportIds.push(row.import_id);
    }
    await saveFixVersions(writing, versions, new Map(rows.map((row) => [row.id, row])));
  }
  return previousImportIds;
}

/** Implements `Write.reconcileOrigins`. */
export async function reconcileOrigins(writing: Writing, stamps: Stamps): Promise<void> {
  // These rows follow from merged facts and are not local writes, so they must not survive a wipe.
  const derivedWriting = { ...writing, now: QUEUED_WITHOUT_WRITE };
  await recordStagedOrigins(derivedWriting, stamps);
  await reassignOrphanedFixes(derivedWriting, stamps);
  // The device that undid an import deleted only the fixes that it had. This device may have uploaded or reassigned more.
  const pending = await pendingReconciliation.get(writing.db);
  for (const importId of pending?.undoneImportIds ?? []) {
    await removeImport(derivedWriting, importId, stamps.next());
  }
  await pendingReconciliation.set(writing.db, null);
}
