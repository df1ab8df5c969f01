import type { Problem } from '@milestones/protocol/api/problem';
import { sql } from 'kysely';
import type { Ledger } from '../ledger/ledger';
import { readSupersededWritesAfter } from '../ledger/superseded-writes';
import type { Clock } from '../ports/clock';
import type { Database } from '../storage/schema';
import type { Backend } from './backend';
import { readLink, UNLINKED, updateLink, type Link } from './link';
import { requeueWrittenAfter } from './queue';
import { requeueRefused } from './refusals';
import { clearSyncTables } from './sync-tables';

const startingAt = (cursor: string): Partial<Link> => ({
  since: cursor,
  seen: cursor,
  restoring: null,
  updateNeeded: false,
  joinedAt: null,
});

/** Resets the sync state to `link` after `write.erase`. */
async function finishWipe(db: Database, link: Partial<Link>): Promise<void> {
  // The app creates source photo references asynchronously, so one written after the wipe can refer to an erased fix.
  await sql`
    delete from marks where entity = 'photo_refs' and field = 'photo' and value is not null
      and value ->> 'eventId' is null and value ->> 'fixId' not in (select id from fixes)`.execute(db);
  await clearSyncTables(db);
  await updateLink(db, link);
}

/** Also forgets the last account, so that signing in to it again brings everything back. */
export async function wipeDevice(ledger: Ledger): Promise<void> {
  await ledger.write(async (write) => {
    await write.erase();
    await finishWipe(write.db, UNLINKED);
  });
}

/**
 * Fixes that arrive while the server works are kept. If the app dies before the device's turn, its next request
 * hears of the wipe as any other device would.
 */
export async function wipeEverywhere(ledger: Ledger, backend: Backend, clock: Clock): Promise<void> {
  const before = clock.now() - 1;
  // Whatever is queued now came before the wipe, even if the clock has been set back since.
  for (const table of ['fixes', 'marks'] as const) {
    await ledger.db.updateTable(table).set({ queued_at: before }).where('queued_at', '>', before).execute();
  }
  const cursor = await backend.wipe();
  await ledger.write(async (write) => {
    await write.erase({ keepWrittenAfter: before });
    await finishWipe(write.db, { ...startingAt(cursor), wipe: null });
  });
}

/** @param askedAt When the refused request left. Counting back from then, a slow reply drops nothing newer. */
export async function followWipe(
  ledger: Ledger,
  { cursor, agoMs, repeated, wipedAt = Infinity }: Extract<Problem, { code: 'wiped' }>,
  askedAt: number,
): Promise<void> {
  const at = askedAt - agoMs;
  await ledger.write(async (write) => {
    await requeueRefused(write.db);
    // A reply that is later than the wipe came from a server running on an older backup. Without one, every pushed or
    // superseded write precedes the wipe, whatever this device's clock says.
    const { serverTime = 0 } = await readLink(write.db);
    const wasUndoneByBackup = repeated || serverTime > wipedAt;
    if (wasUndoneByBackup) await requeueWrittenAfter(write.db, at);
    const supersededWrites = wasUndoneByBackup ? await readSupersededWritesAfter(write.db, at) : [];
    await write.erase({ keepWrittenAfter: at });
    for (const [writtenAt, facts] of supersededWrites) await write.merge(facts, { queue: true, writtenAt });
    await finishWipe(write.db, { ...startingAt(cursor), wipe: { at, noticedAt: askedAt } });
  });
}
