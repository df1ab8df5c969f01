import type { Problem } from '@milestones/protocol/api/problem';
import { sql } from 'kysely';
import type { Ledger, Write } from '../ledger/ledger';
import type { Clock } from '../ports/clock';
import type { Backend } from './backend';
import { UNLINKED, updateLink, type Link } from './link';
import { requeueWrittenAfter } from './recent-writes';
import { requeueRefused } from './refusals';
import { clearSyncTables } from './sync-tables';

const startingAt = (cursor: string): Partial<Link> => ({
  since: cursor,
  seen: cursor,
  restoring: null,
  updateNeeded: false,
  joinedAt: null,
});

async function erase(
  write: Write,
  link: Partial<Link>,
  options?: { keepWrittenAfter: number },
): Promise<void> {
  await write.erase(options);
  // These are written by the app itself, so a late one can picture a fix that is gone.
  await sql`
    delete from marks where entity = 'photo_refs' and field = 'photo' and value is not null
      and value ->> 'eventId' is null and value ->> 'fixId' not in (select id from fixes)`.execute(write.db);
  await clearSyncTables(write.db);
  await updateLink(write.db, link);
}

/** Also forgets the last account, so that signing in to it again brings everything back. */
export async function wipeDevice(ledger: Ledger): Promise<void> {
  await ledger.write((write) => erase(write, UNLINKED));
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
  await ledger.write((write) =>
    erase(write, { ...startingAt(cursor), wipe: null }, { keepWrittenAfter: before }),
  );
}

/** @param askedAt When the refused request left. Counting back from then, a slow reply drops nothing newer. */
export async function followWipe(
  ledger: Ledger,
  { cursor, agoMs, repeated }: Extract<Problem, { code: 'wiped' }>,
  askedAt: number,
): Promise<void> {
  const at = askedAt - agoMs;
  await ledger.write(async (write) => {
    await requeueRefused(write.db);
    if (repeated) await requeueWrittenAfter(write.db, at);
    await erase(write, { ...startingAt(cursor), wipe: { at, noticedAt: askedAt } }, { keepWrittenAfter: at });
  });
}
