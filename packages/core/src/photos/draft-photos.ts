import type { Draft, DraftOptions, Imports, Stage } from '../imports/imports';
import { eachPaced } from '../imports/pace';
import type { Journal } from '../journal';
import { oneAtATime } from '../one-at-a-time';
import type { PhotoLibrary } from '../ports/photo-library';
import { readAltitudes } from './altitudes';
import { libraryScanned, reviewedThrough } from './photo-tables';
import type { PhotoScope } from './photos';
import { scanLibrary, scanRecent } from './scan';
import { countRefusals, pendingPhotos } from './scanned-photos';

export type DraftPhotos = (scope: PhotoScope, options?: DraftOptions) => Promise<Draft>;

const cloudRemark = (count: number, locale: string): string =>
  count === 1
    ? '1 photo is only in the cloud, so its altitude was not read. Its place still counts.'
    : `${count.toLocaleString(locale)} photos are only in the cloud, so their altitudes were not read. Their places still count.`;

export function createPhotoDrafts(journal: Journal, imports: Imports, library: PhotoLibrary): DraftPhotos {
  const { db } = journal.ledger;

  async function read(scope: PhotoScope, stage: Stage): Promise<string[]> {
    const job = { journal, library, stage };
    await (scope === 'library' || (await libraryScanned.get(db)) ? scanLibrary(job) : scanRecent(job));
    const afterRow = scope === 'new' ? await reviewedThrough.get(db) : 0;
    for (const { refusal, count } of await countRefusals(db, afterRow)) stage.setAside(refusal, count);

    const photos = await pendingPhotos(db, afterRow, stage.pace);
    const { inFlight, inCloud } = await readAltitudes(job, photos);
    await eachPaced(photos.length, stage.pace, (index) => {
      const { lat, lon, takenAt, altitudeM } = photos[index];
      stage.add({ lat, lon, time: takenAt, altitudeM, flight: inFlight.has(photos[index]) });
    });
    return inCloud > 0 ? [cloudRemark(inCloud, journal.ports.system.locale())] : [];
  }

  // A cancelled scan takes a moment to stop, and two at once would each save the same assets.
  return oneAtATime((scope, options) => {
    const label = scope === 'new' ? 'New photos' : 'Photo library';
    return imports.draft({ source: 'photo', label, read: (stage) => read(scope, stage) }, options);
  });
}
