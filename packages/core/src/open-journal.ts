import type { Atlas } from '@milestones/atlas/atlas';
import { openAtlas } from '@milestones/atlas/open-atlas';
import { createFixes } from './fixes/create-fixes';
import { createHistory } from './history/create-history';
import type { Journal, JournalPorts } from './journal';
import { openLedger } from './ledger/open-ledger';
import { createRecords } from './records/create-records';
import { createRegions } from './regions/create-regions';
import { createSettings } from './settings/create-settings';
import { openDatabase } from './storage/open-database';
import { createAlerts } from './tracking/alerts';
import { createDeliveries } from './tracking/deliveries';
import { startTracking } from './tracking/start-tracking';
import { createTrips } from './trips/create-trips';

/** Opens the bundled atlas unless it is handed one. If it rejects, the database is closed and as it was. */
export async function openJournal(ports: JournalPorts, givenAtlas?: Atlas): Promise<Journal> {
  const atlas = givenAtlas ?? (await openAtlas(ports.storage));
  const db = await openDatabase(await ports.storage.openDatabase());
  const ledger = await openLedger(db, atlas, ports).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });

  const settings = createSettings(ledger, ports);
  const alerts = createAlerts({ ledger, atlas, settings }, ports);
  const fixes = createFixes(ledger, atlas, alerts, ports);
  const deliveries = createDeliveries({ ledger, borders: atlas.borders, settings, alerts }, ports);
  const tracking = startTracking({ ledger, settings, deliveries }, ports);

  return {
    ports,
    atlas,
    ledger,
    settings,
    tracking,
    fixes,
    records: createRecords(ledger, atlas.places),
    history: createHistory(db, atlas),
    regions: createRegions(ledger, atlas, fixes, ports.clock),
    trips: createTrips(ledger, atlas),
    async close() {
      await tracking.stop();
      await ledger.settled();
      await db.destroy();
    },
  };
}
