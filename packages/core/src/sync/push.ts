import { API_LIMITS } from '@milestones/protocol/api/limits';
import { isProblem } from '@milestones/protocol/api/problem';
import type { Position, Receipt } from '@milestones/protocol/api/sync';
import type { Database } from '../storage/schema';
import type { Backend } from './backend';
import { readLink, updateLink } from './link';
import { dequeue, factsOf, nextBatch, type Batch } from './queue';
import { rememberWrites } from './recent-writes';

const sizeOf = ({ fixes, marks }: Batch): number => fixes.length + marks.length;

async function takeBatch(db: Database, limit: number): Promise<Batch> {
  const batch = await nextBatch(db, limit);
  await rememberWrites(db, batch);
  return batch;
}

/** Gives null if the batch has to be split, as where a proxy takes less than the server does. */
async function send(backend: Backend, position: Position, batch: Batch): Promise<Partial<Receipt> | null> {
  try {
    return await backend.push(position, factsOf(batch));
  } catch (error) {
    if (!isProblem(error, 'too_large')) throw error;
    if (sizeOf(batch) > 1) return null;
    return {
      refused: [{ list: batch.fixes.length > 0 ? 'fixes' : 'marks', index: 0, reason: error.message }],
    };
  }
}

/** Empties the queue, and says whether the server told where it stands. */
export async function pushAll(
  db: Database,
  backend: Backend,
  onPushed: (rows: number) => void,
): Promise<boolean> {
  let limit: number = API_LIMITS.pushRows;
  let heard = false;
  let batch = await takeBatch(db, limit);
  while (sizeOf(batch) > 0) {
    const sent = batch;
    const receipt = await send(backend, await readLink(db), sent);
    limit = receipt ? Math.min(limit * 2, API_LIMITS.pushRows) : Math.ceil(sizeOf(sent) / 2);
    // One transaction closes this batch and opens the next, since each costs a flush to disk.
    batch = await db.transaction().execute(async (db) => {
      if (receipt) await dequeue(db, sent, receipt.refused ?? []);
      if (receipt?.head) await updateLink(db, { since: receipt.cursor, seen: receipt.head });
      return takeBatch(db, limit);
    });
    heard ||= receipt?.head !== undefined;
    if (receipt) onPushed(sizeOf(sent));
  }
  return heard;
}
