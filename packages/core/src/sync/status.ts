import type { Clock } from '../ports/clock';
import type { Thumbnails } from '../ports/thumbnails';
import type { Database } from '../storage/schema';
import { DAY_MS } from '../time/local-time';
import { readLink } from './link';
import { countQueued } from './queue';
import { countRefused } from './refusals';
import type { Sync, SyncState } from './sync';
import { thumbnailsToUpload } from './thumbnail-queue';

const WIPE_SHOWN_MS = 7 * DAY_MS;

const OFF: SyncState = {
  status: 'off',
  account: null,
  signInNeeded: false,
  updateNeeded: false,
  pendingCount: 0,
  refusedCount: 0,
  lastSyncedAt: null,
  error: null,
  restoring: null,
  askTracking: false,
  wipedAt: null,
};

const SESSION_ENDED = {
  status: 'error',
  signInNeeded: true,
  error: 'Your session has ended. Sign in again to keep syncing.',
} as const;

export interface Status extends Pick<Sync, 'state' | 'subscribe'> {
  update(changes: Partial<SyncState>): void;
  /** Reads what the database knows, and publishes it together with the changes. */
  reload(changes?: Partial<SyncState>): Promise<void>;
  /** Lists the files, which is too slow to do on every write. It shows at the next reload. */
  countThumbnails(): Promise<void>;
}

export function createStatus(
  db: Database,
  { clock, thumbnails }: { clock: Clock; thumbnails: Thumbnails },
  hasSession: () => boolean,
): Status {
  const listeners = new Set<() => void>();
  let state = OFF;
  let thumbnailCount = 0;

  function update(changes: Partial<SyncState>): void {
    const next = { ...state, ...changes };
    if (JSON.stringify(next) === JSON.stringify(state)) return;
    state = next;
    listeners.forEach((listener) => listener());
  }

  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    update,
    // Holding the connection keeps an older reading from landing after a newer one.
    reload: (changes) =>
      db.connection().execute(async (db) => {
        const { signedIn, account, restoring, askTracking, updateNeeded, lastSyncedAt, wipe } =
          await readLink(db);
        if (!signedIn) return update(OFF);
        update({
          account,
          restoring,
          askTracking,
          updateNeeded,
          lastSyncedAt,
          wipedAt: wipe && clock.now() - wipe.noticedAt < WIPE_SHOWN_MS ? wipe.at : null,
          pendingCount: (await countQueued(db)) + thumbnailCount,
          refusedCount: await countRefused(db),
          ...changes,
          ...(hasSession() ? { signInNeeded: false } : SESSION_ENDED),
        });
      }),
    async countThumbnails() {
      thumbnailCount = (await thumbnailsToUpload(db, await thumbnails.list())).length;
    },
  };
}
