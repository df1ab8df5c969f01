import type { Fix } from '@milestones/protocol/fix';
import type { Mark } from '@milestones/protocol/marks';
import type { Database } from '../storage/schema';
import { findDisplacedVersion, readImportStates, stageDisplacedOrigins } from './fix-origins';
import { scheduleReconciliation } from './reconcile-origins';
import type { Stamps } from './stamps';
import { storeFixes, type Writing } from './store-fixes';
import { storeMarks } from './store-marks';

/** Returns the ids of the active imports whose summaries `marks` deletes. */
async function findNewlyUndoneImports(db: Database, marks: readonly Mark[]): Promise<string[]> {
  const tombstones = marks.filter(({ entity, value }) => entity === 'imports' && value === null);
  if (tombstones.length === 0) return [];
  const { activeIds } = await readImportStates(db);
  return tombstones.map(({ id }) => id).filter((id) => activeIds.has(id));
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

  const undoneImportIds = await findNewlyUndoneImports(writing.db, marks);
  const displacedFixes: Fix[] = [];
  function collectDisplacedVersion(stored: Fix, incoming: Fix): void {
    const displaced = findDisplacedVersion(stored, incoming);
    if (displaced) displacedFixes.push(displaced);
  }
  await storeMarks(writing, marks, queue);
  await storeFixes(writing, fixes, { queue, onConflict: collectDisplacedVersion });
  await stageDisplacedOrigins(writing.db, displacedFixes);

  const involvesImport =
    displacedFixes.length > 0 ||
    fixes.some(({ importId }) => importId !== null) ||
    marks.some(({ entity }) => entity === 'imports' || entity === 'fix_origins');
  if (involvesImport) await scheduleReconciliation(writing.db, undoneImportIds);
}
