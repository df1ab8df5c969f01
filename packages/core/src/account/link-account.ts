import type { Write } from '../ledger/ledger';
import { clearSupersededWrites } from '../ledger/superseded-writes';
import { localUndos } from '../ledger/undo-import';
import type { Database } from '../storage/schema';
import { FROM_THE_START, readLink, UNLINKED, updateLink } from '../sync/link';
import { queueAsNew } from '../sync/queue';
import type { Account, HistoryChoice } from '../sync/sync';
import { clearSyncTables } from '../sync/sync-tables';
import { isSameAccount } from './account-input';

/**
 * An account that never saw an import has no use for its undoing. The tombstones would delete whatever it has from
 * the same photos or file.
 */
async function forgetUndoneImports(db: Database): Promise<void> {
  const undoings = db.selectFrom('fixes').select('stamp').where('deleted', '=', 1);
  await db.deleteFrom('marks').where('value', 'is', null).where('stamp', 'in', undoings).execute();
  await db.deleteFrom('fixes').where('deleted', '=', 1).execute();
  await localUndos.set(db, {});
}

/** The account that the device knows carries on where it stopped. Any other is offered the whole history. */
export async function linkAccount(
  write: Write,
  account: Account,
  now: number,
  history?: HistoryChoice,
): Promise<void> {
  const { db } = write;
  const linked = (await readLink(db)).account;
  if (isSameAccount(account, linked)) return updateLink(db, { signedIn: true });

  // On a move to another server, the user's other devices may still have to hear of them.
  if (account.email !== linked?.email) await forgetUndoneImports(db);
  await (history === 'replace' ? write.erase() : queueAsNew(db, now));
  await clearSyncTables(db);
  await clearSupersededWrites(db);
  await updateLink(db, { ...UNLINKED, ...FROM_THE_START, account, signedIn: true, joinedAt: write.stamp() });
}
