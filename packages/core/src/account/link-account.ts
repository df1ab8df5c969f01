import type { Write } from '../ledger/ledger';
import { FROM_THE_START, readLink, UNLINKED, updateLink } from '../sync/link';
import { queueAsNew } from '../sync/queue';
import type { Account, HistoryChoice } from '../sync/sync';
import { clearSyncTables } from '../sync/sync-tables';
import { isSameAccount } from './account-input';

/** The account that the device knows carries on where it stopped. Any other is offered the whole history. */
export async function linkAccount(
  write: Write,
  account: Account,
  now: number,
  history?: HistoryChoice,
): Promise<void> {
  const { db } = write;
  if (isSameAccount(account, (await readLink(db)).account)) return updateLink(db, { signedIn: true });

  await (history === 'replace' ? write.erase() : queueAsNew(db, now));
  await clearSyncTables(db);
  await updateLink(db, { ...UNLINKED, ...FROM_THE_START, account, signedIn: true, joinedAt: write.stamp() });
}
