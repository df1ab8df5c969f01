import type { Draft, DraftOptions, Imports, Stage } from '../imports/imports';
import { eachPaced } from '../imports/pace';
import type { Journal } from '../journal';
import { oneAtATime } from '../one-at-a-time';
import type { PhotoLibrary } from '../ports/photo-library';
import { readAltitudes } from './altitudes';
import { libraryScanned, reviewedThrough } from './photo-tables';
import type { PhotoScope } from './photos';
import { scanLibrary, scanRecent } from './scan';
import { countScanned, pendingPhotos } from './scanned-photos';

export type DraftPhotos = (scope: PhotoScope, options?: DraftOptions) => Promise<Draft>;

const knownRemark = (count: number, locale: string): string =>
  `${count === 1 ? '1 photo is' : `${count.toLocaleString(locale)} photos are`} in your history already, and not counted here.`;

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
    let placed = 0;
    for (const { refusal, count } of await countScanned(db, afterRow)) {
      if (refusal) stage.setAside(refusal, count);
      else placed = count;
    }

    const photos = await pendingPhotos(db, afterRow, stage.pace);
    const { inFlight, inCloud } = await readAltitudes(job, photos);
    await eachPaced(photos.length, stage.pace, (index) => {
      const { lat, lon, takenAt, altitudeM } = photos[index];
      stage.add({ lat, lon, time: takenAt, altitudeM, flight: inFlight.has(photos[index]) });
    });
    const known = placed - photos.length;
    const locale = journal.ports.system.locale();
    return [
      known > 0 ? knownRemark(known, locale) : [],
      inCloud > 0 ? cloudRemark(inCloud, locale) : [],
    ].flat();
  }

  // A cancelled scan takes a moment to stop, and two at once would each save the same assets.
  return oneAtATime((scope, options) => {
    const label = scope === 'new' ? 'New photos' : 'Photo library';
    return imports.draft({ source: 'photo', label, read: (stage) => read(scope, stage) }, options);
  });
}
