import type { Borders } from '@milestones/atlas/atlas';
import type { Measurement } from '@milestones/protocol/fix';
import { admit } from '../fixes/reading';
import { fixesOfTrack, readTrack, withNeighbours } from '../fixes/stored-track';
import type { JournalPorts } from '../journal';
import type { Ledger } from '../ledger/ledger';
import { links } from '../links';
import { oneAtATime } from '../one-at-a-time';
import type { Delivery } from '../ports/location';
import type { Notice } from '../ports/notifications';
import type { Settings } from '../settings/settings';
import { MINUTE_MS } from '../time/local-time';
import type { Alerts } from './alerts';
import { isInDoubt } from './doubt';

export interface Deliveries {
  deliver(delivery: Delivery): Promise<void>;
  hasUnsaved(): boolean;
}

interface Batch {
  track: string;
  measurements: Measurement[];
}

export const UNSAVED: Notice = {
  id: 'unsaved',
  title: 'Your travels are not being saved',
  body: 'This device may be out of storage. Free some space, then open the app.',
  link: links.records(),
  sound: true,
};

/** The path of a tracked fix: admit it, store and judge it in one transaction, and tell the traveller. */
export function createDeliveries(
  {
    ledger,
    borders,
    settings,
    alerts,
  }: { ledger: Ledger; borders: Borders; settings: Settings; alerts: Alerts },
  { clock, notifications }: JournalPorts,
): Deliveries {
  let unsaved: Batch[] = [];

  async function save(batches: Batch[]): Promise<void> {
    const failedBefore = unsaved.length > 0;
    try {
      await ledger.write(
        async (write) => {
          unsaved = [];
          for (const { track, measurements } of batches) {
            await write.addFixes(measurements, { source: 'tracked', track, importId: null });
          }
        },
        { onCommit: (news) => alerts.announce(news, () => endsInDoubt(batches[batches.length - 1])) },
      );
    } catch (error) {
      unsaved = batches;
      ledger.announce();
      if (!failedBefore) await notifications.show(UNSAVED);
      throw error;
    }
    if (failedBefore) await notifications.withdraw(UNSAVED.id);
  }

  async function endsInDoubt({ track, measurements }: Batch): Promise<boolean> {
    const latest = measurements.reduce((time, { takenAt }) => Math.max(time, takenAt), -Infinity);
    const fixes = fixesOfTrack(ledger.db, track);
    const recent = await readTrack(
      ledger.db,
      fixes,
      await withNeighbours(fixes, { from: latest - MINUTE_MS, to: latest }),
    );
    return isInDoubt(recent, recent.vetted, borders);
  }

  async function deliver({ readings, receiver }: Delivery): Promise<void> {
    const { trackingEnabled } = await settings.get();
    const measurements = (trackingEnabled ? readings : [])
      .map((reading) => admit(reading, 'tracked', borders, clock.now()))
      .filter((admitted) => typeof admitted !== 'string');
    const track = receiver === undefined ? ledger.deviceId : `${ledger.deviceId}/${receiver}`;
    const batches = measurements.length > 0 ? [...unsaved, { track, measurements }] : unsaved;
    if (batches.length > 0) await save(batches);
  }

  ledger.subscribe(({ erased }) => {
    if (erased) unsaved = [];
  });

  return { deliver: oneAtATime(deliver), hasUnsaved: () => unsaved.length > 0 };
}
