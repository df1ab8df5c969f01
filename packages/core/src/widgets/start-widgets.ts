import type { Journal } from '../journal';
import { follow, type Changes } from '../ledger/follow';
import type { Thumbnails } from '../ports/thumbnails';
import type { WidgetName, Widgets, WidgetSnapshot } from '../ports/widgets';
import { deviceState } from '../storage/device-state';
import { FULL_PURSE, spend, waitMs, type Purse } from './ration';
import { createSnapshotReader } from './snapshot';

interface HomeScreen {
  shown: WidgetSnapshot | null;
  purse: Purse;
}

const stored = deviceState<HomeScreen>('widgets', { shown: null, purse: FULL_PURSE });

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Redraws each widget when, and only when, what it shows has changed. Returns a function that stops it. */
export function startWidgets(
  journal: Journal,
  { widgets, thumbnails }: { widgets: Widgets; thumbnails: Thumbnails },
): () => void {
  const { ledger } = journal;
  const { clock, system } = journal.ports;
  let readSnapshot = createSnapshotReader(journal, thumbnails);
  let homeScreen: HomeScreen | undefined;
  let latest: { records: WidgetSnapshot['records']; since: number } | undefined;
  let cancelRetry: (() => void) | undefined;
  let allRedrawn = false;

  async function update({ erased, onlyFixes }: Changes): Promise<void> {
    cancelRetry?.();
    if (!onlyFixes) readSnapshot = createSnapshotReader(journal, thumbnails);
    const snapshot = await readSnapshot();
    homeScreen ??= await stored.get(ledger.db);
    let { shown, purse } = homeScreen;
    const now = clock.now();
    if (!latest || !same(latest.records, snapshot.records))
      latest = { records: snapshot.records, since: now };

    // An update or a restored backup can leave the widgets behind the database. In the foreground a redraw is free.
    if (system.isForeground() && !allRedrawn) shown = null;

    const isRationed = widgets.rationed && !system.isForeground() && !erased;
    if (isRationed && shown && !same(shown.records, snapshot.records)) {
      const wait = waitMs(purse, now, latest.since);
      if (wait === 0) purse = spend(purse, now);
      else {
        snapshot.records = shown.records;
        cancelRetry = clock.after(wait, () => ledger.announce());
      }
    }

    const changed: WidgetName[] = [];
    if (!same(shown?.records, snapshot.records)) changed.push('record', 'records');
    if (!same(shown?.regions, snapshot.regions)) changed.push('regions');
    if (changed.length === 0) return;
    await widgets.show(snapshot, changed);
    allRedrawn ||= shown === null;
    homeScreen = { shown: snapshot, purse };
    await stored.set(ledger.db, homeScreen);
  }

  const stop = follow(ledger, update);
  return () => {
    stop();
    cancelRetry?.();
  };
}
