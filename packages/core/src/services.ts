import type { Atlas } from '@milestones/atlas/atlas';
import type { Journal, JournalPorts } from './journal';
import { openJournal } from './open-journal';
import { startPhotoCleanup } from './photos/cleanup';
import type { Network } from './ports/network';
import type { Thumbnails } from './ports/thumbnails';
import type { Widgets } from './ports/widgets';
import { startSummaries } from './summaries/start-summaries';
import { createSync, type SyncOptions } from './sync/create-sync';
import type { Sync } from './sync/sync';
import { startWidgets } from './widgets/start-widgets';

export interface ServicePorts extends JournalPorts {
  network: Network;
  thumbnails: Thumbnails;
  widgets: Widgets;
}

/** The journal and whatever has to follow it with no screen open. A background wake loads this and no more. */
export interface Services extends Journal {
  ports: ServicePorts;
  sync: Sync;
}

export async function openServices(
  ports: ServicePorts,
  options: SyncOptions,
  atlas?: Atlas,
): Promise<Services> {
  const journal = await openJournal(ports, atlas);
  const sync = await createSync(journal, ports, options).catch(async (error: unknown) => {
    await journal.close();
    throw error;
  });
  const stops = [
    startWidgets(journal, ports),
    startSummaries(journal),
    startPhotoCleanup(journal.ledger, ports.thumbnails),
  ];
  // They catch up on whatever happened since the app last ran: a month's end, a new zone, or a kill after a commit.
  await journal.ledger.catchUp();

  return {
    ...journal,
    ports,
    sync,
    async close() {
      await sync.close();
      for (const stop of stops) stop();
      await journal.close();
    },
  };
}
