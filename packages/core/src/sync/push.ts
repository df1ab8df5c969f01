import { API_LIMITS } from '@milestones/protocol/api/limits';
import { isProblem } from '@milestones/protocol/api/problem';
import type { Database } from '../storage/schema';
import type { Backend } from './backend';
import { readLink, updateLink } from './link';
import { dequeue, factsOf, nextBatch } from './queue';
import { rememberWrites } from './recent-writes';

/** Empties the queue, and says whether the server was heard from. */
export async function pushAll(
  db: Database,
  backend: Backend,
  onPushed: (rows: number) => void,
): Promise<boolean> {
  let limit: number = API_LIMITS.pushRows;
  let heard = false;
  for (;;) {
    const batch = await nextBatch(db, limit);
    const rows = [...batch.marks, ...batch.fixes];
    if (rows.length === 0) return heard;
    await rememberWrites(db, rows);
    try {
      const { cursor, head, refused } = await backend.push(await readLink(db), factsOf(batch));
      await db.transaction().execute(async (db) => {
        await dequeue(db, batch, refused);
        await updateLink(db, { since: cursor, seen: head });
      });
      heard = true;
      limit = Math.min(limit * 2, API_LIMITS.pushRows);
      onPushed(rows.length);
    } catch (error) {
      // A proxy may take less than the server does. Halving ends at the row that is too large by itself.
      if (!isProblem(error, 'too_large')) throw error;
      limit = Math.ceil(rows.length / 2);
      if (rows.length > 1) continue;
      const refused = {
        list: batch.fixes.length > 0 ? 'fixes' : 'marks',
        index: 0,
        reason: error.message,
      } as const;
      await db.transaction().execute((db) => dequeue(db, batch, [refused]));
    }
  }
}
