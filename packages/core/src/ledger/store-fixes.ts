import type { Borders } from '@milestones/atlas/atlas';
import type { Fix } from '@milestones/protocol/fix';
import { mergeFix } from '@milestones/protocol/merge-fix';
import type { Stale } from '../replay/stale';
import { anyOf, inChunks, insertRows } from '../storage/bulk';
import { fixOfRow, createFixRow, type FixEdits, type FixRow, type FixVersion } from '../storage/fix-rows';
import { isEntity, markOfRow } from '../storage/marks';
import type { Database } from '../storage/schema';
import { getLocalWriteTime, QUEUED_WITHOUT_WRITE } from '../storage/write-time';
import type { Change } from './ledger';
import { archiveLocalWrites } from './superseded-writes';

/** What the steps of one write share. */
export interface Writing {
  db: Database;
  stale: Stale;
  borders: Borders;
  /** The `queued_at` of the rows that are queued: by default, the device's clock when the write began. */
  queuedAt: number;
  changed: Change;
}

async function readStoredRows(db: Database, ids: readonly string[]): Promise<Map<string, FixRow>> {
  const rows = await db.selectFrom('fixes').selectAll().where('id', 'in', anyOf(ids)).execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** A correction can arrive before its fix does, so every fix is stored with whatever marks there are on it. */
export async function saveFixVersions(
  writing: Writing,
  versions: readonly FixVersion[],
  storedRows: Map<string, FixRow>,
): Promise<void> {
  if (versions.length === 0) return;
  const { db, stale, borders, changed } = writing;
  const ids = versions.map(({ fix }) => fix.id);
  const marks = await db
    .selectFrom('marks')
    .selectAll()
    .where(isEntity('fix_edits'))
    .where(
      'id',
      '>=',
      ids.reduce((a, b) => (a < b ? a : b)),
    )
    .where(
      'id',
      '<=',
      ids.reduce((a, b) => (a > b ? a : b)),
    )
    .execute();
  const edits = new Map<string, FixEdits>();
  for (const { id, field, value } of marks.map(markOfRow))
    edits.set(id, { ...edits.get(id), [field]: value });

  const rows = versions.map((version) => createFixRow(version, edits.get(version.fix.id), borders));
  for (const row of rows) {
    const old = storedRows.get(row.id);
    if (old) stale.touchFix(old);
    stale.touchFix(row);
    changed.queued ||= row.queued_at !== null;
  }
  changed.facts = true;
  await insertRows(db, 'fixes', rows, 'id');
}

interface StoreFixesOptions {
  /** True if changed rows need a push, and false if `fixes` came from the server. */
  queue: boolean;
  /** Returns the version to merge in place of `incoming`, where a fix with its id is stored. */
  offer?: (incoming: Fix, stored: Fix) => Fix;
  /** Called before the merge, where a fix with the id of `incoming` is stored. */
  onConflict?: (stored: Fix, incoming: Fix) => void;
}

/** Merges `fixes` with the stored ones. Returns the number that were absent or deleted before, and are present now. */
export async function storeFixes(
  writing: Writing,
  fixes: readonly Fix[],
  { queue, offer, onConflict }: StoreFixesOptions,
): Promise<number> {
  let addedCount = 0;
  for (const chunk of inChunks(fixes)) {
    const storedRows = await readStoredRows(
      writing.db,
      chunk.map(({ id }) => id),
    );
    const versions = new Map<string, FixVersion>();
    const supersededRows: FixRow[] = [];
    for (const incoming of chunk) {
      const row = storedRows.get(incoming.id);
      const previous = versions.get(incoming.id)?.fix ?? (row && fixOfRow(row));
      if (previous) onConflict?.(previous, incoming);
      const fix = previous ? mergeFix(previous, offer?.(incoming, previous) ?? incoming) : incoming;
      const isChanged = fix !== previous;
      if (!fix.deleted && (!previous || previous.deleted)) addedCount++;

      if (queue || !row) {
        if (isChanged)
          versions.set(fix.id, { fix, queuedAt: queue ? writing.queuedAt : null, writtenAt: null });
        continue;
      }
      const needsPush = row.queued_at !== null && mergeFix(incoming, fix) !== incoming;
      if (isChanged) {
        supersededRows.push(row);
        versions.set(fix.id, { fix, queuedAt: needsPush ? QUEUED_WITHOUT_WRITE : null, writtenAt: null });
      } else if (row.queued_at !== null && !needsPush) {
        versions.set(fix.id, { fix, queuedAt: null, writtenAt: getLocalWriteTime(row) });
      }
    }
    await archiveLocalWrites(writing.db, supersededRows);
    await saveFixVersions(writing, [...versions.values()], storedRows);
  }
  return addedCount;
}

/** Stores fixes again after the user's marks on them changed. */
export async function reapplyEdits(writing: Writing, ids: readonly string[]): Promise<void> {
  for (const chunk of inChunks(ids)) {
    const storedRows = await readStoredRows(writing.db, chunk);
    const versions = [...storedRows.values()].map((row) => ({
      fix: fixOfRow(row),
      queuedAt: row.queued_at,
      writtenAt: row.written_at,
    }));
    await saveFixVersions(writing, versions, storedRows);
  }
}
