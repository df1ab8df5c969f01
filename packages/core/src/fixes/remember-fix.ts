import type { Fix } from '@milestones/protocol/fix';
import type { Mark } from '@milestones/protocol/marks';
import { eventId } from '../ids';
import type { Write } from '../ledger/ledger';
import { ALL_KINDS } from '../records/kinds';
import { fixOfRow } from '../storage/fix-rows';
import { markOfRow } from '../storage/marks';
import type { Database } from '../storage/schema';

async function readFix(db: Database, id: string): Promise<Fix | undefined> {
  const row = await db.selectFrom('fixes').selectAll().where('id', '=', id).executeTakeFirst();
  return row && fixOfRow(row);
}

/** Its corrections and dismissals. */
async function readEdits(db: Database, id: string): Promise<Mark[]> {
  const rows = await db
    .selectFrom('marks')
    .selectAll()
    .where('entity', 'in', ['fix_edits', 'record_events'])
    .where('id', 'in', [id, ...ALL_KINDS.map((kind) => eventId(id, kind))])
    .where('field', '<>', 'note')
    .execute();
  return rows.map(markOfRow);
}

/** Gives the way to put a fix back as it is now, which for one that is not there yet is to remove it. */
export async function rememberFix(db: Database, id: string): Promise<(write: Write) => Promise<void>> {
  const [held, heldEdits] = [await readFix(db, id), await readEdits(db, id)];
  return async (write) => {
    const fix = await readFix(write.db, id);
    // Everything has been erased since.
    if (!fix) return;
    const stamp = write.stamp();
    const marks = (await readEdits(write.db, id)).map((mark): Mark => {
      const before = heldEdits.find((each) => each.id === mark.id && each.field === mark.field);
      return { ...(before ?? { ...mark, value: null }), stamp };
    });
    await write.merge({ fixes: [{ ...(held ?? { ...fix, deleted: true }), stamp }], marks }, { queue: true });
  };
}
