import { Kysely, PostgresDialect, sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import pg from 'pg';
import { accounts } from './migrations/0001-accounts';
import { facts } from './migrations/0002-facts';
import { fixOrigins } from './migrations/0003-fix-origins';
import type { Database } from './tables';

// Under the app's 15 s, so that it hears why a request failed.
const CONNECT_TIMEOUT_MS = 10_000;

const running = (statements: string): Migration => ({
  up: async (db) => void (await sql.raw(statements).execute(db)),
});

const MIGRATIONS = {
  '0001-accounts': running(accounts),
  '0002-facts': running(facts),
  '0003-fix-origins': running(fixOrigins),
};

/** SQL_ASCII stores any bytes. Any other encoding would fail a whole push over one letter in a note. */
async function checkEncoding(db: Database): Promise<void> {
  const [{ server_encoding }] = (await sql<{ server_encoding: string }>`SHOW server_encoding`.execute(db))
    .rows;
  if (!['UTF8', 'SQL_ASCII'].includes(server_encoding)) {
    throw new Error(`its encoding is ${server_encoding}, and has to be UTF8`);
  }
}

/** Connects and migrates. The migrator takes a lock, so several instances can start at once. */
export async function openDatabase(url: string, onLost: (error: Error) => void): Promise<Database> {
  // Our bigints are counters and milliseconds, which a number holds exactly.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // Frees an account's lock when the instance that holds it has vanished.
    idle_in_transaction_session_timeout: 30_000,
    types,
  });
  // Unheard, a lost connection would end the process. The pool listens only to those that are idle.
  pool.on('error', onLost);
  pool.on('acquire', (client) => client.on('error', onLost));
  pool.on('release', (_, client) => client.off('error', onLost));

  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await checkEncoding(db).then(
    () => migrator.migrateToLatest(),
    (error: unknown) => ({ error }),
  );
  if (error) {
    await db.destroy();
    throw new Error('The database at DATABASE_URL cannot be used', { cause: error });
  }
  return db;
}
