import { sql, type RawBuilder } from 'kysely';

/** The push that rows are being written in. */
export interface Commit {
  userId: number;
  version: number;
}

/** One user's rows that were last changed after one version, up to and including another. */
export interface Changes {
  userId: number;
  after: number;
  until: number;
}

export const columnOf = (field: string): string =>
  field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

export const within = ({ userId, after, until }: Changes): RawBuilder<boolean> =>
  sql`user_id = ${userId} AND version > ${after} AND version <= ${until}`;
