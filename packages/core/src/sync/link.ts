import { FACTS_VERSION } from '@milestones/protocol/api/sync';
import type { Stamp } from '@milestones/protocol/stamp';
import { deviceState } from '../storage/device-state';
import type { Database } from '../storage/schema';
import type { Account, SyncState } from './sync';

/** What ties this database to an account. It changes in the same transaction as the rows that it speaks of. */
export interface Link extends Pick<SyncState, 'restoring' | 'askTracking' | 'lastSyncedAt' | 'updateNeeded'> {
  /** Outlasts signing out, so that the same account carries on and another is noticed. */
  account: Account | null;
  signedIn: boolean;
  /** How far the device has pulled, and the latest points that the server has told it of. */
  since: string | null;
  seen: string | null;
  /** The server's clock at its last reply to a pull or a push. */
  serverTime?: number;
  /** That of the app which pulled up to `since`. */
  factsVersion: number;
  /** Until the first pull ends, settings stamped before this give way to the account's. */
  joinedAt: Stamp | null;
  /** The last wipe by another device, and when this one learnt of it. */
  wipe: { at: number; noticedAt: number } | null;
}

export const UNLINKED: Link = {
  account: null,
  signedIn: false,
  since: null,
  seen: null,
  serverTime: undefined,
  factsVersion: FACTS_VERSION,
  updateNeeded: false,
  joinedAt: null,
  wipe: null,
  restoring: null,
  askTracking: false,
  lastSyncedAt: null,
};

/** Makes the next pull a whole one. `seen` stays, so a wipe or a restored server is still noticed. */
export const FROM_THE_START = {
  since: null,
  factsVersion: FACTS_VERSION,
  updateNeeded: false,
  restoring: { done: 0, total: 0 },
} satisfies Partial<Link>;

const link = deviceState('sync.link', UNLINKED);

export const readLink = (db: Database): Promise<Link> => link.get(db);

/** Call it inside a transaction. */
export async function updateLink(db: Database, changes: Partial<Link>): Promise<void> {
  await link.set(db, { ...(await link.get(db)), ...changes });
}
