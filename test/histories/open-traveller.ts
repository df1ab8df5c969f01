import type { RegionLevel } from '@milestones/atlas/atlas';
import type { Position } from '@milestones/atlas/distance';
import { admit, type Reading } from '@milestones/core/fixes/reading';
import { importTrack } from '@milestones/core/fixes/track-names';
import type { Kind } from '@milestones/core/records/kinds';
import { openTestJournal, type TestJournal, type TestJournalOptions } from '../node/open-test-journal';

/** A journal with a home, and short ways to say where its owner went and to ask what came of it. */
export interface Traveller extends TestJournal {
  deliver: (...readings: Reading[]) => Promise<void>;
  singly: (readings: Reading[]) => Promise<void>;
  /** Stores them as one import of photos, and gives its id. */
  addPhotos: (...readings: Reading[]) => Promise<string>;
  /** Oldest first. */
  values: (kind: Kind) => Promise<number[]>;
  visited: (level?: RegionLevel) => Promise<string[]>;
}

export async function openTraveller(home: Position, options?: TestJournalOptions): Promise<Traveller> {
  const device = await openTestJournal(options);
  const { atlas, ledger, records, regions, settings, tracking } = device.journal;
  await settings.update({ home: { ...home, label: 'Home' }, onboarded: true });
  await ledger.settled();
  return {
    ...device,
    deliver: (...readings) => tracking.deliver({ readings }),
    async singly(readings) {
      for (const reading of readings) await tracking.deliver({ readings: [reading] });
    },
    async addPhotos(...readings) {
      const importId = device.randomness.uuid();
      const measured = readings.map((reading) => admit(reading, 'photo', atlas.borders, Infinity));
      const fixes = measured.filter((admitted) => typeof admitted !== 'string');
      await ledger.write((write) =>
        write.addFixes(fixes, { source: 'photo', track: importTrack(write.stamp(), 0), importId }),
      );
      return importId;
    },
    values: async (kind) => (await records.steps(kind)).map(({ value }) => value),
    visited: async (level = 'country') =>
      (await regions.visits()).flatMap(({ region }) => (region.level === level ? region.code : [])),
  };
}
