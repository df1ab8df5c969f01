import type { Mailer } from './auth/mailer';
import type { Database } from './database/tables';

/** What a request is served with. Nothing in it changes: all state is in the database. */
export interface Context {
  db: Database;
  mailer: Mailer;
  /** A keyed hash, for values too guessable to store under a plain one: codes and addresses. */
  digest(...parts: string[]): Buffer;
  /** Milliseconds since 1970. */
  now: () => number;
}
