/** Enforces one invariant after a pull or a backup restore: a fix exists while any of its origins is active. */
import { deviceState } from '../storage/device-state';
import type { Database } from '../storage/schema';
import { QUEUED_WITHOUT_WRITE } from '../storage/write-time';
import { recordStagedOrigins } from './fix-origins';
import { reassignOrphanedFixes } from './reassign-fixes';
import type { Stamps } from './stamps';
import type { Writing } from './store-fixes';
import { localUndos, repeatLocalUndo } from './undo-import';

/** Persisted, because a pull spans several transactions and can be interrupted. */
const pendingReconciliation = deviceState<{ undoneImportIds: string[] } | null>(
  'pending-reconciliation',
  null,
);

export async function isReconciliationPending(db: Database): Promise<boolean> {
  return (await pendingReconciliation.get(db)) !== null;
}

/** @param undoneImportIds The imports in `localUndos` for which a merge received fixes that are not deleted. */
export async function scheduleReconciliation(db: Database, undoneImportIds: string[]): Promise<void> {
  const earlierIds = (await pendingReconciliation.get(db))?.undoneImportIds ?? [];
  await pendingReconciliation.set(db, { undoneImportIds: [...new Set([...earlierIds, ...undoneImportIds])] });
}

/** Implements `Write.reconcileOrigins`. */
export async function reconcileOrigins(writing: Writing, stamps: Stamps): Promise<void> {
  const pending = await pendingReconciliation.get(writing.db);
  if (pending === null) return;
  // These rows follow from merged facts and are not local writes, so they must not survive a wipe.
  const derivedWriting = { ...writing, queuedAt: QUEUED_WITHOUT_WRITE };
  await recordStagedOrigins(derivedWriting, stamps);
  await reassignOrphanedFixes(derivedWriting, stamps);
  for (const importId of pending.undoneImportIds) await repeatLocalUndo(derivedWriting, stamps, importId);
  await pendingReconciliation.set(writing.db, null);
}

export async function clearReconciliationState(db: Database): Promise<void> {
  await db.deleteFrom('displaced_origins').execute();
  await localUndos.set(db, {});
  await pendingReconciliation.set(db, null);
}
