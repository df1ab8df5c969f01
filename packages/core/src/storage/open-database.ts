import { Kysely, sql } from 'kysely';
import type { SqlConnection } from '../ports/storage';
import { dialectOver } from './dialect';
import { journalTables } from './migrations/0001-journal';
import { photoTables } from './migrations/0002-photos';
import { syncTables } from './migrations/0003-sync';
import { writeTimeTables } from './migrations/0004-write-times';
import { displacedOriginTables } from './migrations/0005-displaced-origins';
import type { Database, Tables } from './schema';

/** A database's version is how many of these it has had. Add to the end, and never change one that has shipped. */
const MIGRATIONS: readonly (readonly string[])[] = [
  journalTables,
  photoTables,
  syncTables,
  writeTimeTables,
  displacedOriginTables,
];

// `synchronous = full` because a phone can lose power just after it has announced a record.
const PRAGMAS = [
  'busy_timeout = 5000',
  'journal_mode = wal',
  'synchronous = full',
  'journal_size_limit = 8000000',
  // With less room, each statement of a large import spills to disk, which made it ten times slower.
  'cache_size = -16000',
  'temp_store = memory',
];

async function migrate(db: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const version = rows[0].user_version;
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Error('Your history was saved by a newer version of the app. Update the app to open it.');
  }
  await db.transaction().execute(async (transaction) => {
    for (const statement of [
      ...MIGRATIONS.slice(version).flat(),
      `pragma user_version = ${MIGRATIONS.length}`,
    ]) {
      await sql.raw(statement).execute(transaction);
    }
  });
}

/** Brings the database up to date in one transaction. One that fails to open is closed as it was found. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: dialectOver(connection) });
  try {
    for (const pragma of PRAGMAS) await sql.raw(`pragma ${pragma}`).execute(db);
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Rewrites the file, so that deleted rows cannot be read back from its free pages or its log. */
export async function shred(db: Database): Promise<void> {
  await sql`vacuum`.execute(db);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
