import { admit } from '../fixes/reading';
import { InputError } from '../input-error';
import { canRead, type Asset, type PhotoLibrary } from '../ports/photo-library';
import { DAY_MS } from '../time/local-time';
import { libraryScanned } from './photo-tables';
import { runPass, type ScanJob } from './scan-job';
import { forgetScanned, saveScanned, scannedRows, type ScannedPhoto } from './scanned-photos';

const LISTED_AT_ONCE = 2000;
const RECENT_MS = 30 * DAY_MS;

async function requireAccess(library: PhotoLibrary): Promise<void> {
  if (!canRead(await library.access())) {
    throw new InputError(
      'The app may not read your photos. Allow that in the phone’s settings, then scan again.',
    );
  }
}

async function readAsset({ journal, library }: ScanJob, asset: Asset, now: number): Promise<ScannedPhoto> {
  const assetId = asset.id;
  const position = await library.locate(assetId);
  if (!position) return { assetId, refusal: 'noPosition' };
  const { borders } = journal.atlas;
  let fix = admit({ lat: position.lat, lon: position.lon, time: asset.takenAt }, 'photo', borders, now);
  // Android lists no date for a photo whose time names no zone. We know the place, and so the zone.
  const header = fix === 'undated' ? await library.readHeader(assetId) : null;
  const headerRead = header !== null && header !== 'inCloud';
  if (headerRead) fix = admit({ ...header, ...position }, 'photo', borders, now);
  if (typeof fix === 'string') return { assetId, refusal: fix };
  return { assetId, lat: fix.lat, lon: fix.lon, takenAt: fix.takenAt, headerRead, altitudeM: fix.altitudeM };
}

async function scanAssets(job: ScanJob, unseen: readonly Asset[], total: number): Promise<void> {
  const { journal, library, stage } = job;
  const now = journal.ports.clock.now();
  const unsaved: ScannedPhoto[] = [];
  await runPass(job, unseen, {
    async read(asset) {
      try {
        unsaved.push(await readAsset(job, asset, now));
      } catch {
        // The cause may pass, so an unreadable photo is not saved and the next scan tries it again.
        stage.setAside('unreadable');
      }
    },
    async save() {
      const read = unsaved.splice(0);
      // Replies given after access was taken away say nothing about the photos.
      await requireAccess(library);
      await saveScanned(journal.ledger.db, read);
    },
    onProgress: (done) =>
      stage.progress({ step: 'Scanning photos', done: total - unseen.length + done, total, unit: 'photos' }),
  });
}

/** Reads every asset not seen before, however old, and forgets those that have left the library. */
export async function scanLibrary(job: ScanJob): Promise<void> {
  const { library, stage } = job;
  const { db } = job.journal.ledger;
  await requireAccess(library);
  stage.progress({ step: 'Looking through your library', done: 0, total: 0 });
  const unlisted = await scannedRows(db, stage.pace);
  // A library that changes between two pages can list an asset in both.
  const listed = new Set<string>();
  const unseen: Asset[] = [];
  for (let offset = 0, more = true; more; offset += LISTED_AT_ONCE) {
    const page = await library.list({ offset, limit: LISTED_AT_ONCE });
    for (const asset of page) {
      if (!unlisted.delete(asset.id) && !listed.has(asset.id)) unseen.push(asset);
      listed.add(asset.id);
    }
    more = page.length === LISTED_AT_ONCE;
    await stage.pace();
  }
  await forgetScanned(db, [...unlisted.values()]);
  await scanAssets(job, unseen, listed.size);
  await libraryScanned.set(db, true);
}

/** Reads the last weeks' photos only: a whole library is not scanned unless the user asks. */
export async function scanRecent(job: ScanJob): Promise<void> {
  const now = job.journal.ports.clock.now();
  await requireAccess(job.library);
  const recent = await job.library.takenBetween(now - RECENT_MS, now + DAY_MS);
  const seen = await scannedRows(job.journal.ledger.db, job.stage.pace);
  const unseen = recent.filter(({ id }) => !seen.has(id));
  await scanAssets(job, unseen, recent.length);
}
