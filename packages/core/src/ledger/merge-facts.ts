import type { Fix } from '@milestones/protocol/fix';
import type { Mark } from '@milestones/protocol/marks';
import type { Database } from '../storage/schema';
import { findDisplacedVersion, stageDisplacedOrigins } from './fix-origins';
import { scheduleReconciliation } from './reconcile-origins';
import type { Stamps } from './stamps';
import { storeFixes, type Writing } from './store-fixes';
import { storeMarks } from './store-marks';
import { localUndos } from './undo-import';

/** Returns the ids of the imports that this device has undone and that have a fix in `fixes` that is not deleted. */
async function findLocallyUndoneImports(db: Database, fixes: readonly Fix[]): Promise<string[]> {
  const importIds = new Set(fixes.filter(({ deleted }) => !deleted).map(({ importId }) => importId));
  return Object.keys(await localUndos.get(db)).filter((importId) => importIds.has(importId));
}

/** Implements `Write.merge`. */
export async function mergeFacts(
  writing: Writing,
  stamps: Stamps,
  { fixes = [], marks = [] }: { fixes?: readonly Fix[]; marks?: readonly Mark[] },
  queue: boolean,
): Promise<void> {
  for (const fix of fixes) stamps.observe(fix.stamp);
  for (const mark of marks) stamps.observe(mark.stamp);

  const displacedFixes: Fix[] = [];
  function collectDisplacedVersion(stored: Fix, incoming: Fix): void {
    const displaced = findDisplacedVersion(stored, incoming);
    if (displaced) displacedFixes.push(displaced);
  }
  await storeMarks(writing, marks, queue);
  await storeFixes(writing, fixes, { queue, onConflict: collectDisplacedVersion });
  await stageDisplacedOrigins(writing.db, displacedFixes);

  const undoneImportIds = await findLocallyUndoneImports(writing.db, fixes);
  const needsReconciliation =
    displacedFixes.length > 0 ||
    undoneImportIds.length > 0 ||
    fixes.some(({ deleted }) => deleted) ||
    marks.some(({ entity }) => entity === 'imports' || entity === 'fix_origins');
  if (needsReconciliation) await scheduleReconciliation(writing.db, undoneImportIds);
}
