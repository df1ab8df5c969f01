/** Enforces one invariant across devices: a fix exists while any of its origins is active. */
import { sql } from 'kysely';
import { anyOf, inChunks } from '../storage/bulk';
import { deviceState } from '../storage/device-state';
import { fixOfRow, type FixRow, type FixVersion } from '../storage/fix-rows';
import { isEntity } from '../storage/marks';
import type { Database } from '../storage/schema';
import { getLocalWriteTime, QUEUED_WITHOUT_WRITE } from '../storage/write-time';
import { readImportStates, readRecordedOrigins, recordStagedOrigins, type FixOrigin } from './fix-origins';
import type { ImportRemoval } from './ledger';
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

/** A tombstone can arrive before its import's summary, so the import of `row` itself is never a candidate. */
function findActiveOrigin(row: FixRow, origins: FixOrigin[], activeIds: Set<string>): FixOrigin | undefined {
  return origins.find(
    ({ importId }) => importId === null || (importId !== row.import_id && activeIds.has(importId)),
  );
}

/** Moves each fix of an undone import to a recorded origin that is active, and restores the fix if it was deleted. */
async function reassignOrphanedFixes(writing: Writing, stamps: Stamps): Promise<void> {
  const originsByFixId = await readRecordedOrigins(writing.db);
  const { activeIds, undoneIds } = await readImportStates(writing.db);

  for (const fixIds of inChunks([...originsByFixId.keys()])) {
    const rows = await readOrphanedRows(writing.db, fixIds, undoneIds);
    const versions = rows.flatMap((row) => {
      const origin = findActiveOrigin(row, originsByFixId.get(row.id) ?? [], activeIds);
      return origin ? [createReassignedVersion(row, origin, stamps)] : [];
    });
    await saveFixVersions(writing, versions, new Map(rows.map((row) => [row.id, row])));
  }
}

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

/** Implements `Write.removeImport`. */
export async function removeImportExceptSharedFixes(
  writing: Writing,
  stamps: Stamps,
  importId: string,
): Promise<ImportRemoval> {
  const overlappingIds = await readOverlappingFixIds(writing.db, importId);
  await reassignOrphanedFixes(writing, stamps);
  const { removed, kept } = await removeImport(writing, importId, stamps.next());
  const { shared } = await writing.db
    .selectFrom('fixes')
    .select(({ fn }) => fn.countAll<number>().as('shared'))
    .where('id', 'in', anyOf(overlappingIds))
    .where('deleted', '=', 0)
    .where('import_id', 'is not', importId)
    .executeTakeFirstOrThrow();
  return { removed, kept, shared };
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
