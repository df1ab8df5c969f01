/**
 * A fix stores one origin, and undoing that import deletes it. Two devices can add the same fix before they sync, and
 * the merge then discards one of the two origins. A `fix_origins` mark records the discarded origin, so that the fix
 * stays until every import that added it is undone. `reassign-fixes.ts` applies the marks.
 */
import type { Fix } from '@milestones/protocol/fix';
import { LIMITS } from '@milestones/protocol/limits';
import type { Mark, MarkValue } from '@milestones/protocol/marks';
import { sql } from 'kysely';
import { isAddedByHandAfterImport } from '../fixes/track-names';
import { createIdFromStamp } from '../ids';
import { inChunks, insertRows } from '../storage/bulk';
import { isEntity, readMarks } from '../storage/marks';
import type { Database } from '../storage/schema';
import { getLocalWriteTime } from '../storage/write-time';
import type { Stamps } from './stamps';
import type { Writing } from './store-fixes';
import { storeMarks } from './store-marks';

export type FixOrigin = Omit<MarkValue<'fix_origins', 'origin'>, 'fixIds'>;

/** An import whose summary has not been pulled yet is neither active nor undone. */
interface ImportStates {
  /** By id, with the local write time of the summary. */
  activeImports: Map<string, { writeTime: number | null }>;
  undoneIds: Set<string>;
}

export async function readImportStates(db: Database): Promise<ImportStates> {
  const summaries = await db
    .selectFrom('marks')
    .selectAll()
    .where(isEntity('imports'))
    .where('field', '=', 'summary')
    .execute();
  const states: ImportStates = { activeImports: new Map(), undoneIds: new Set() };
  for (const summary of summaries) {
    if (summary.value === null) states.undoneIds.add(summary.id);
    else states.activeImports.set(summary.id, { writeTime: getLocalWriteTime(summary) });
  }
  return states;
}

function getFixOrigin(fix: FixOrigin): FixOrigin {
  const { source, track, importId, thresholdLatDeg, thresholdLonDeg, thresholdAltM } = fix;
  return { source, track, importId, thresholdLatDeg, thresholdLonDeg, thresholdAltM };
}

/** Returns the version whose origin `mergeFix` discards in favour of another import, or null if there is none. */
export function findDisplacedVersion(stored: Fix, incoming: Fix): Fix | null {
  const [loser, winner] = incoming.stamp > stored.stamp ? [stored, incoming] : [incoming, stored];
  if (loser.deleted || winner.importId === null || winner.importId === loser.importId) return null;
  // Undoing a manual entry writes back the imported version that the entry replaced.
  const isUndoneManualEntry = !winner.deleted && isAddedByHandAfterImport(loser.track, winner.track);
  return isUndoneManualEntry ? null : loser;
}

/** Returns the origins that `fix_origins` marks record, by fix id. */
export async function readRecordedOrigins(db: Database): Promise<Map<string, FixOrigin[]>> {
  const originsByFixId = new Map<string, FixOrigin[]>();
  for (const value of (await readMarks(db, 'fix_origins', 'origin')).values()) {
    const origin = getFixOrigin(value);
    for (const fixId of value.fixIds)
      originsByFixId.set(fixId, [...(originsByFixId.get(fixId) ?? []), origin]);
  }
  return originsByFixId;
}

/** Holds the origins until `recordStagedOrigins`, since a later page of the same pull may already record them. */
export async function stageDisplacedOrigins(db: Database, displacedFixes: readonly Fix[]): Promise<void> {
  const rows = displacedFixes.map((fix) => ({ fix_id: fix.id, origin: JSON.stringify(getFixOrigin(fix)) }));
  await insertRows(db, 'displaced_origins', rows);
}

/** Writes `fix_origins` marks for the staged origins, except for those that are already recorded or undone. */
export async function recordStagedOrigins(writing: Writing, stamps: Stamps): Promise<void> {
  const { db } = writing;
  const { rows: groups } = await sql<{ origin: string; fix_ids: string }>`
    select origin, json_group_array(distinct fix_id) as fix_ids from displaced_origins group by origin`.execute(
    db,
  );
  if (groups.length === 0) return;
  const { undoneIds } = await readImportStates(db);
  const recordedOrigins = await readRecordedOrigins(db);

  for (const group of groups) {
    const origin = JSON.parse(group.origin) as FixOrigin;
    if (origin.importId !== null && undoneIds.has(origin.importId)) continue;
    const unrecordedIds = (JSON.parse(group.fix_ids) as string[]).filter(
      (fixId) => !recordedOrigins.get(fixId)?.some(({ importId }) => importId === origin.importId),
    );
    const marks = Array.from(inChunks(unrecordedIds, LIMITS.fixIdsPerOrigin), (fixIds): Mark => {
      const stamp = stamps.next();
      const value = { ...origin, fixIds };
      return { entity: 'fix_origins', id: createIdFromStamp(stamp), field: 'origin', value, stamp };
    });
    await storeMarks(writing, marks, true);
  }
  await db.deleteFrom('displaced_origins').execute();
}
