/** Does one job on a database file, and is killed without warning just before its nth statement that writes. */
import { openJournal } from '@milestones/core/open-journal';
import type { SqlConnection } from '@milestones/core/ports/storage';
import { sql } from 'kysely';
import { createNodeStorage } from '../node/storage';
import { createDevice } from '../stand-ins/device';
import { JOBS } from './jobs';

const [file, job, nth] = process.argv.slice(2);
const storage = createNodeStorage(file);
// Opening is the job itself for a migration; for the others, counting starts once the journal is open.
let writesLeft = job in JOBS ? Infinity : Number(nth);

async function openDatabase(): Promise<SqlConnection> {
  const connection = await storage.openDatabase();
  return {
    close: () => connection.close(),
    all(statement, parameters) {
      if (/^\s*(insert|replace|update|delete|create|commit)/.test(statement) && --writesLeft === 0)
        process.kill(process.pid, 'SIGKILL');
      return connection.all(statement, parameters);
    },
  };
}

const journal = await openJournal({ ...createDevice(), storage: { ...storage, openDatabase } });
await journal.ledger.settled();
// A tiny cache makes SQLite spill the unfinished transaction to disk, as a large import would.
await sql`pragma cache_size = 4`.execute(journal.ledger.db);
writesLeft = job in JOBS ? Number(nth) : Infinity;
await JOBS[job]?.(journal);
await journal.close();
