import { MARK_FIELDS } from '@milestones/protocol/marks';
import type { TestDatabase } from './database';

// Each after those that it refers to.
const TABLES = ['users', 'sessions', 'tokens', 'pushes', 'fixes', ...Object.keys(MARK_FIELDS), 'thumbnails'];

/** Copies every account, over the last copy in that slot. Gives a function that puts the database back as it was then. */
export async function backUp(database: TestDatabase, slot = 0): Promise<() => Promise<void>> {
  const backup = `backup${slot}`;
  const each = (statement: (table: string) => string): string => TABLES.map(statement).join(';\n');
  await database.query(`
    CREATE SCHEMA IF NOT EXISTS ${backup};
    ${each((table) => `CREATE TABLE IF NOT EXISTS ${backup}.${table} (LIKE ${table})`)};
    ${each((table) => `DELETE FROM ${backup}.${table}; INSERT INTO ${backup}.${table} TABLE ${table}`)}`);
  return async () => {
    await database.query(`
      DELETE FROM rate_limits;
      ${each((table) => `DELETE FROM ${table}`)};
      ${each((table) => `INSERT INTO ${table} OVERRIDING SYSTEM VALUE TABLE ${backup}.${table}`)}`);
  };
}
