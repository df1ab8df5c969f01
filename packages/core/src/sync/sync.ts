export interface Account {
  email: string;
  serverUrl: string;
}

export interface SyncState {
  /** `off` is signed out. `offline` is signed in, with the server out of reach. */
  status: 'off' | 'idle' | 'syncing' | 'offline' | 'error';
  account: Account | null;
  /** The session ended. Changes stay queued until the user signs in again. */
  signInNeeded: boolean;
  /** The account holds changes that only a later version of the app can read. They arrive after the update. */
  updateNeeded: boolean;
  /** Rows and thumbnails that wait to go up. */
  pendingCount: number;
  refusedCount: number;
  lastSyncedAt: number | null;
  /** Why the last attempt failed, written for the user. */
  error: string | null;
  /** Set while the whole history is coming down, in rows. The total is an estimate, and 0 before the first page. */
  restoring: { done: number; total: number } | null;
  /** This device joined an account that had a history, and the user has yet to say whether it should track. */
  askTracking: boolean;
  /** When another device deleted all data, for a week after this one followed it. */
  wipedAt: number | null;
}

/** A row that the server would not take. It stays on this device. */
export interface RefusedRow {
  key: string;
  /** What it is, such as "A note". */
  subject: string;
  reason: string;
}

/** As the user typed them. A blank address means the server that the app was built with. */
export interface AccountInput {
  email: string;
  serverUrl?: string;
}

/** A code is in the mail. */
export interface CodeRequest {
  account: Account;
  /** The other account that this device's history has synced with, if any. */
  leaving: Account | null;
}

/** What becomes of this device's history when it moves to another account. */
export type HistoryChoice = 'merge' | 'replace';

/**
 * Whatever the user can put right rejects with an `InputError`. Its field is `email`, `serverUrl`, `code`, or
 * `server` where the server refused or did not answer.
 */
export interface Sync {
  /** The same object until something changes. */
  state: () => SyncState;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
  /** The server last used, or else the one that the app was built with. */
  serverUrl(): string | null;
  requestCode(input: AccountInput): Promise<CodeRequest>;
  /** Resolves once signed in, and the first sync follows. Leaving another account takes a choice. */
  signIn(account: Account, code: string, history?: HistoryChoice): Promise<void>;
  /** Works offline. The history and the queue stay on the device. */
  signOut(): Promise<void>;
  answerTracking(track: boolean): Promise<void>;
  /** One attempt, whose outcome shows in the state: it never rejects. A background wake awaits this. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, but pulls everything again and joins it with what is here. */
  restore(): Promise<void>;
  /** The first few. */
  refusedRows(): Promise<RefusedRow[]>;
  retryRefused(): Promise<void>;
  /** Signed in, the cloud copy goes first, and the device keeps everything unless the server confirms. */
  deleteAllData(): Promise<{ cloud: boolean }>;
  /** Deletes the account and its cloud copy, and signs out. The history stays on the device. */
  deleteAccount(): Promise<void>;
  /** Stops timers and requests, and waits for work in hand. */
  close(): Promise<void>;
}
