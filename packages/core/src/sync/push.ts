import { API_LIMITS } from '@milestones/protocol/api/limits';
import { isProblem } from '@milestones/protocol/api/problem';
import type { Receipt } from '@milestones/protocol/api/sync';
import type { Database } from '../storage/schema';
import type { Backend } from './backend';
import { readLink, updateLink } from './link';
import { dequeue, factsOf, nextBatch, type Batch } from './queue';
import { followReceipts, type Position } from './receipts';

/** Enough for the device, the network and the server each to have one in hand. */
const PUSHES_AT_ONCE = 3;

interface Sent {
  batch: Batch;
  asked: Position;
  receipt?: Receipt;
  /** Missing if the batch has to be split, as where a proxy takes less than the server does. */
  refused?: Receipt['refused'];
}

const sizeOf = ({ fixes, marks }: Batch): number => fixes.length + marks.length;

async function send(backend: Backend, asked: Position, batch: Batch): Promise<Sent> {
  try {
    const receipt = await backend.push(asked, factsOf(batch));
    return { batch, asked, receipt, refused: receipt.refused };
  } catch (error) {
    if (!isProblem(error, 'too_large')) throw error;
    if (sizeOf(batch) > 1) return { batch, asked };
    const list = batch.fixes.length > 0 ? 'fixes' : 'marks';
    return { batch, asked, refused: [{ list, index: 0, reason: error.message }] };
  }
}

/** Empties the queue, and says whether the server told where it stands. */
export async function pushAll(
  db: Database,
  backend: Backend,
  onPushed: (rows: number) => void,
): Promise<boolean> {
  const travelling = new Map<Batch, Promise<Sent>>();
  const movePast = followReceipts();
  let limit: number = API_LIMITS.pushRows;
  let heard = false;

  async function settle(db: Database, { batch, asked, receipt, refused }: Sent): Promise<void> {
    limit = refused ? Math.min(limit * 2, API_LIMITS.pushRows) : Math.ceil(sizeOf(batch) / 2);
    if (refused) await dequeue(db, batch, refused);
    if (!receipt) return;
    const position = movePast(await readLink(db), asked, receipt);
    await updateLink(db, { ...position, serverTime: receipt.serverTime });
  }

  async function takeBatches(db: Database): Promise<Batch[]> {
    const taken: Batch[] = [];
    for (let more = true; more && travelling.size + taken.length < PUSHES_AT_ONCE;) {
      const batch = await nextBatch(db, limit, [...travelling.keys(), ...taken]);
      if (sizeOf(batch) === 0) break;
      taken.push(batch);
      more = sizeOf(batch) === limit;
    }
    return taken;
  }

  for (let sent: Sent | undefined; ;) {
    // One transaction closes a batch and opens the next, since each costs a flush to disk.
    const { batches, position } = await db.transaction().execute(async (db) => {
      if (sent) await settle(db, sent);
      return { batches: await takeBatches(db), position: await readLink(db) };
    });
    if (sent?.refused) onPushed(sizeOf(sent.batch));
    for (const batch of batches) travelling.set(batch, send(backend, position, batch));
    if (travelling.size === 0) return heard;

    sent = await Promise.race(travelling.values()).catch(async (error: unknown) => {
      // The others go unheard and their rows stay queued, as after a lost reply.
      await Promise.allSettled(travelling.values());
      throw error;
    });
    travelling.delete(sent.batch);
    heard ||= sent.receipt !== undefined;
  }
}
