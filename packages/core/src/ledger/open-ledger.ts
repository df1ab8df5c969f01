import type { Atlas } from '@milestones/atlas/atlas';
import { InputError } from '../input-error';
import type { JournalPorts } from '../journal';
import { replay } from '../replay/replay';
import { Stale } from '../replay/stale';
import { isDerivedWith, startOver } from '../replay/start-over';
import { deviceState } from '../storage/device-state';
import { shred } from '../storage/open-database';
import type { Database } from '../storage/schema';
import { establishDeviceId } from './device-id';
import type { Change, Ledger } from './ledger';
import { openWrite } from './open-write';
import { FIRST_STAMP, createStamps } from './stamps';

const latestStamp = deviceState('latest-stamp', FIRST_STAMP);
/** From the commit of an erasure until the listeners have dropped their share of it, and the file is shredded. */
const erasing = deviceState('erasing', false);

const noChange = (): Change => ({ facts: false, queued: false, marks: new Set(), erased: false });

/** A full disk is the user's to put right, so it gets words for them. */
function explain(error: unknown): never {
  if (!String(error).includes('database or disk is full')) throw error;
  throw new InputError(
    'This device is out of storage, so nothing was changed. Free some space and try again.',
  );
}

export async function openLedger(
  db: Database,
  atlas: Atlas,
  { clock, errors, keychain, randomness }: JournalPorts,
): Promise<Ledger> {
  const deviceId = await establishDeviceId(db, keychain, randomness);
  const stamps = createStamps(deviceId, () => clock.now(), await latestStamp.get(db));
  const listeners = new Set<(change: Change) => void | Promise<void>>();
  const running = new Set<Promise<void>>();
  const report = (error: unknown): void => errors.report(error);

  function follow(task: () => Promise<void>): void {
    const work = task()
      .catch(report)
      .finally(() => running.delete(work));
    running.add(work);
  }

  function tell(change: Change): void {
    for (const listener of [...listeners]) follow(async () => listener(change));
    if (!change.erased) return;
    follow(async () => {
      await Promise.all(running);
      await shred(db).finally(() => erasing.set(db, false));
    });
  }

  if (!(await isDerivedWith(db, atlas.borders))) {
    await db.transaction().execute(async (transaction) => {
      const stale = new Stale();
      await startOver(transaction, stale, atlas.borders);
      await replay(transaction, stale, atlas);
    });
  }

  return {
    db,
    deviceId,

    async write(work, { onProgress, signal, onCommit } = {}) {
      const changed = noChange();
      const stopIfAborted = (): void => {
        if (signal?.aborted)
          throw Object.assign(new Error('The write was cancelled'), { name: 'AbortError' });
      };
      const progress = (fraction: number): void => {
        stopIfAborted();
        onProgress?.(fraction);
      };
      const outcome = await db
        .transaction()
        .execute(async (transaction) => {
          const writing = {
            db: transaction,
            stale: new Stale(),
            borders: atlas.borders,
            queuedAt: clock.now(),
            changed,
          };
          const result = await work(openWrite(writing, stamps));
          const news = await replay(transaction, writing.stale, atlas, (onProgress ?? signal) && progress);
          if (changed.facts) await latestStamp.set(transaction, stamps.latest());
          if (changed.erased) await erasing.set(transaction, true);
          stopIfAborted();
          return { result, news };
        })
        .catch(explain);
      await onCommit?.(outcome.news).catch(report);
      tell(changed);
      return outcome;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    announce: () => tell(noChange()),

    catchUp: async () => tell({ ...noChange(), erased: await erasing.get(db) }),

    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
