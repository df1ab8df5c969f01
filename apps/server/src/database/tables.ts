import type { Generated, Kysely } from 'kysely';

/** Fixes and marks are not listed: their statements are made from the protocol's own lists of fields. */
interface Tables {
  users: {
    id: Generated<number>;
    email: string;
    created_at: Date;
    /** The counter that pushes raise, and the token of the push that raised it last. */
    version: Generated<number>;
    token: Generated<number>;
    wiped_at: Date | null;
    wipe_repeated: Generated<boolean>;
  };
  /** Every value that a counter has had. After a restore the values come round again, but with other tokens. */
  pushes: { user_id: number; version: number; token: number };
  sign_in_codes: { email_hash: Buffer; code_hash: Buffer; tries: number; expires_at: Date };
  /** `used_hash` is the refresh token that was used last. */
  sessions: { id: Generated<number>; user_id: number; used_hash: Buffer; expires_at: Date };
  /** `parent_hash` is the refresh token that this pair was given for. `expires_at` is the session token's. */
  tokens: {
    refresh_hash: Buffer;
    session_hash: Buffer;
    parent_hash: Buffer | null;
    session_id: number;
    expires_at: Date;
  };
  rate_limits: { key: Buffer; count: number; expires_at: Date };
  thumbnails: { user_id: number; id: string; jpeg: Uint8Array; updated_at: Generated<Date> };
}

export type Database = Kysely<Tables>;
