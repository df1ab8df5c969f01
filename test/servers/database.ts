import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

export interface TestDatabase {
  url: string;
  query<Row = Record<string, unknown>>(statement: string, values?: unknown[]): Promise<Row[]>;
  /** Down, it drops every connection and refuses new ones. */
  setDown(down: boolean): Promise<void>;
  drop(): Promise<void>;
}

const MISSING_DATABASE = '3D000';
const environment: Record<string, string | undefined> = process.env;

/** A socket where there is one: over TCP, Debian asks for a password that an ordinary user has not set. */
function localUrl(): string {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = environment;
  const socket = ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const query = new URLSearchParams({ host: PGHOST ?? socket ?? 'localhost', port: PGPORT, user: PGUSER });
  return `postgresql:///milestones?${query.toString()}`;
}

const configuredUrl = (): string => environment.DATABASE_URL || localUrl();

// `URL` rejects an address with a user but no host, which PostgreSQL allows.
const urlOf = (name: string): string => configuredUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

async function query<Row>(url: string, statement: string, values?: unknown[]): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(statement, values)).rows as Row[];
  } finally {
    await client.end();
  }
}

function withAdvice(cause: unknown): Error {
  const { code, message } = cause as NodeJS.ErrnoException;
  const advice =
    cause instanceof pg.DatabaseError
      ? 'Give yourself a role that can create databases (`sudo -u postgres createuser --createdb $USER`)'
      : 'Start it (`brew services start postgresql`, or `sudo service postgresql start`)';
  return new Error(`PostgreSQL cannot be used: ${message || code}. ${advice}, or set DATABASE_URL.`, {
    cause,
  });
}

async function administer(statement: string): Promise<void> {
  try {
    await query(urlOf('postgres'), statement);
  } catch (error) {
    throw withAdvice(error);
  }
}

/** Gives DATABASE_URL, or else the local `milestones`, after creating that database if it is missing. */
export async function ensureDatabase(): Promise<string> {
  const url = configuredUrl();
  try {
    await query(url, 'SELECT 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== MISSING_DATABASE) throw withAdvice(error);
    await administer(`CREATE DATABASE ${pg.escapeIdentifier(new pg.Client(url).database ?? '')}`);
  }
  return url;
}

/** An empty database of its own, on the PostgreSQL that DATABASE_URL names or else the local one. */
export async function createTestDatabase(encoding = 'UTF8'): Promise<TestDatabase> {
  const name = `milestones_test_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING '${encoding}' LOCALE 'C'`);
  const url = urlOf(name);
  return {
    url,
    query: (statement, values) => query(url, statement, values),
    async setDown(down) {
      await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${!down}`);
      if (!down) return;
      await administer(`
        SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = '${name}' AND usename = current_user`);
    },
    drop: () => administer(`DROP DATABASE ${name}`),
  };
}

/** Rejects with one line that says what to do, unless tests can make their databases. */
export async function checkPostgres(): Promise<void> {
  await (await createTestDatabase()).drop();
}
