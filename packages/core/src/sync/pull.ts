import type { Ledger, Write } from '../ledger/ledger';
import { isReconciliationPending } from '../ledger/reconcile-origins';
import { archiveLocalWrites } from '../ledger/superseded-writes';
import type { Database } from '../storage/schema';
import type { Backend } from './backend';
import { readLink, updateLink, type Link } from './link';
import { readPage, type Page } from './read-page';

const isLast = (page: Page): boolean => page.cursor === page.head;
const sizeOf = (page: Page): number => page.fixes.length + page.marks.length;

/**
 * Dropping the device's own setting lets the account's in under the stamp that it has. Writing it afresh would
 * undo a change that a third device has yet to push.
 */
async function giveWayToAccount({ db }: Write, { marks }: Page): Promise<void> {
  const { joinedAt } = await readLink(db);
  const fields = marks
    .filter(({ entity, value }) => entity === 'settings' && value !== null)
    .map(({ field }) => field);
  if (!joinedAt || fields.length === 0) return;
  const deletedRows = await db
    .deleteFrom('marks')
    .where('entity', '=', 'settings')
    .where('field', 'in', fields)
    .where('stamp', '<', joinedAt)
    .returningAll()
    .execute();
  await archiveLocalWrites(db, deletedRows);
}

async function movePast(db: Database, page: Page): Promise<Link['restoring']> {
  const link = await readLink(db);
  const done = (link.restoring?.done ?? 0) + sizeOf(page);
  const restoring = link.restoring && !isLast(page) ? { done, total: done + page.remaining } : null;
  await updateLink(db, {
    since: page.cursor,
    seen: page.head,
    serverTime: page.serverTime,
    restoring,
    updateNeeded: link.updateNeeded || page.incomplete,
    ...(link.joinedAt && isLast(page) && { joinedAt: null, askTracking: done > 0 }),
  });
  return restoring;
}

/** A page and its cursor are stored together, so a pull that is cut off carries on where it stopped. */
async function store(ledger: Ledger, page: Page): Promise<Link['restoring']> {
  // An empty page is no reason for the screens to read again.
  if (sizeOf(page) === 0) return ledger.db.transaction().execute((db) => movePast(db, page));
  const { result } = await ledger.write(async (write) => {
    await giveWayToAccount(write, page);
    await write.merge(page, { queue: false });
    return movePast(write.db, page);
  });
  return result;
}

export async function pullAll(
  ledger: Ledger,
  backend: Backend,
  onPage: (restoring: Link['restoring']) => void,
): Promise<void> {
  let coming: ReturnType<Backend['pull']> | null = backend.pull(await readLink(ledger.db));
  while (coming) {
    const page: Page = readPage(await coming);
    // The next page travels while this one is stored. Its failure waits for its turn.
    coming = isLast(page) ? null : backend.pull({ since: page.cursor, seen: page.head });
    coming?.catch(() => undefined);
    onPage(await store(ledger, page));
  }
  if (await isReconciliationPending(ledger.db)) await ledger.write((write) => write.reconcileOrigins());
}
