import type { Borders } from '@milestones/atlas/atlas';
import type { Fix } from '@milestones/protocol/fix';
import { mergeFix } from '@milestones/protocol/merge-fix';
import type { Stale } from '../replay/stale';
import { anyOf, inChunks, insertRows } from '../storage/bulk';
import { fixOfRow, rowOfFix, type FixEdits, type FixRow } from '../storage/fix-rows';
import { isEntity, markOfRow } from '../storage/marks';
import type { Database } from '../storage/schema';
import type { Change } from './ledger';

/** What the steps of one write share. */
export interface Writing {
  db: Database;
  stale: Stale;
  borders: Borders;
  /** The device's clock when the write began. */
  now: number;
  changed: Change;
}

interface Version {
  fix: Fix;
  queuedAt: number | null;
}

async function heldRows(db: Database, ids: readonly string[]): Promise<Map<string, FixRow>> {
  const rows = await db.selectFrom('fixes').selectAll().where('id', 'in', anyOf(ids)).execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** A correction can arrive before its fix does, so every fix is stored with whatever marks there are on it. */
async function save(
  writing: Writing,
  versions: readonly Version[],
  held: Map<string, FixRow>,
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

  const rows = versions.map(({ fix, queuedAt }) => rowOfFix(fix, edits.get(fix.id), queuedAt, borders));
  for (const row of rows) {
    const old = held.get(row.id);
    if (old) stale.touchFix(old);
    stale.touchFix(row);
    changed.queued ||= row.queued_at !== null;
  }
  changed.facts = true;
  await insertRows(db, 'fixes', rows, 'id');
}

/**
 * Joins fixes with the stored ones. `offer` may change what is offered once it sees what is held, and `queue` says
 * whether what changes is news to the server. Gives the number that were not in the history before, and are now.
 */
export async function storeFixes(
  writing: Writing,
  fixes: readonly Fix[],
  { queue, offer }: { queue: boolean; offer?: (fix: Fix, held: Fix) => Fix },
): Promise<number> {
  let added = 0;
  for (const chunk of inChunks(fixes)) {
    const held = await heldRows(
      writing.db,
      chunk.map(({ id }) => id),
    );
    const versions = new Map<string, Version>();
    for (const incoming of chunk) {
      const row = held.get(incoming.id);
      const old = versions.get(incoming.id) ?? (row && { fix: fixOfRow(row), queuedAt: row.queued_at });
      const fix = old ? mergeFix(old.fix, offer?.(incoming, old.fix) ?? incoming) : incoming;
      const holdsMore = old !== undefined && mergeFix(incoming, fix) !== incoming;
      if (fix === old?.fix) {
        if (!queue && !holdsMore && old.queuedAt !== null) versions.set(fix.id, { fix, queuedAt: null });
        continue;
      }
      if (!fix.deleted && (!old || old.fix.deleted)) added++;
      versions.set(fix.id, { fix, queuedAt: queue ? writing.now : holdsMore ? old.queuedAt : null });
    }
    await save(writing, [...versions.values()], held);
  }
  return added;
}

/** Stores fixes again after the user's marks on them changed. */
export async function reapplyEdits(writing: Writing, ids: readonly string[]): Promise<void> {
  for (const chunk of inChunks(ids)) {
    const held = await heldRows(writing.db, chunk);
    await save(
      writing,
      [...held.values()].map((row) => ({ fix: fixOfRow(row), queuedAt: row.queued_at })),
      held,
    );
  }
}
