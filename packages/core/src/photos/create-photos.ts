import type { Imports } from '../imports/imports';
import type { Journal } from '../journal';
import { createAttachments } from './attachments';
import { createCatchUp } from './catch-up';
import { createPhotoDrafts } from './draft-photos';
import { createGallery } from './gallery';
import { assetOwner, forgetAssets } from './photo-tables';
import type { PhotoPorts, Photos } from './photos';
import { lastScannedRow } from './scanned-photos';
import { createThumbnailQueue } from './thumbnail-queue';

export async function createPhotos(journal: Journal, imports: Imports, ports: PhotoPorts): Promise<Photos> {
  const { ledger } = journal;
  const { system } = journal.ports;
  // A phone set up from another's system backup has its database, whose asset ids may name other photos here.
  if ((await assetOwner.get(ledger.db)) !== ledger.deviceId) {
    await forgetAssets(ledger.db);
    await assetOwner.set(ledger.db, ledger.deviceId);
  }

  const draftPhotos = createPhotoDrafts(journal, imports, ports.photoLibrary);
  const catchUp = createCatchUp(journal, ports.photoLibrary, draftPhotos);
  const queue = createThumbnailQueue(journal, ports);
  let scans = 0;

  function onForegroundChange(foreground: boolean): void {
    if (!foreground) return;
    queue.retry();
    if (scans === 0) catchUp.look();
  }

  const stops = [
    system.onForegroundChange(onForegroundChange),
    ledger.subscribe(async ({ marks, erased }) => {
      if (erased) {
        await catchUp.markReviewed();
        // Again, since the scan that this stopped may have saved some.
        await forgetAssets(ledger.db);
      }
      // A fix alone seldom makes a photo a milestone. Where it does, the original shows until the next opening.
      if (system.isForeground() && [...marks].some((entity) => entity !== 'photo_refs')) queue.request();
    }),
  ];
  onForegroundChange(system.isForeground());

  return {
    ...createGallery(ledger.db, ports),
    ...createAttachments(journal, ports),
    async draft(scope, options) {
      scans += 1;
      await catchUp.cancel();
      const draft = await draftPhotos(scope, options).finally(() => (scans -= 1));
      const lastRow = await lastScannedRow(ledger.db);
      return {
        ...draft,
        async commit(writeOptions) {
          const result = await draft.commit(writeOptions);
          queue.retry();
          // The import stands whether or not this does.
          await catchUp.markReviewed(lastRow).catch((error: unknown) => journal.ports.errors.report(error));
          return result;
        },
      };
    },
    catchUp: catchUp.found,
    dismissCatchUp: () => catchUp.markReviewed(),
    async settled() {
      await catchUp.settled();
      await ledger.settled();
      await queue.settled();
    },
    async close() {
      stops.forEach((stop) => stop());
      await Promise.all([catchUp.cancel(), queue.close()]);
    },
  };
}
