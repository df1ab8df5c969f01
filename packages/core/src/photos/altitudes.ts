/**
 * The library gives a photo's position cheaply, but its altitude only with the file. So this opens a few photos
 * of each outing, and more only where those show a climb or a flight.
 */
import { distanceKm } from '@milestones/atlas/distance';
import { ABOVE_ANY_SUMMIT_M } from '../fixes/vet';
import { addTo } from '../imports/job';
import { eachPaced, type Pace } from '../imports/pace';
import { MINUTE_MS, localDay } from '../time/local-time';
import { runPass, type ScanJob } from './scan-job';
import { saveAltitudes, type PendingPhoto } from './scanned-photos';

/** The photos of one place and day, oldest first. */
type Outing = PendingPhoto[];
type Open = (photo: PendingPhoto) => Promise<void>;

/** A place is a cell of about 2 km. */
const CELLS_PER_DEGREE = 50;
const ALTITUDES_WANTED = 3;
/** Where in an outing to look, in this order, until enough photos have had an altitude. */
const SAMPLED_AT = [0.5, 0, 1, 0.25, 0.75, 0.125, 0.375, 0.625, 0.875];
const CLIMB_M = 30;
/** No aircraft gets from above every summit to the ground in this time, nor farther than this. */
const SAME_FLIGHT = { ms: 10 * MINUTE_MS, km: 200 };

const altitudeOf = (photo: PendingPhoto): number => photo.altitudeM ?? -Infinity;
const isAloft = (photo: PendingPhoto): boolean => altitudeOf(photo) > ABOVE_ANY_SUMMIT_M;

async function groupBy(
  photos: readonly PendingPhoto[],
  keyOf: (photo: PendingPhoto) => number,
  pace: Pace,
): Promise<Map<number, PendingPhoto[]>> {
  const groups = new Map<number, PendingPhoto[]>();
  await eachPaced(photos.length, pace, (index) => addTo(groups, keyOf(photos[index]), photos[index]));
  return groups;
}

const cell = (degrees: number): number => Math.floor((degrees + 180) * CELLS_PER_DEGREE);

function placeAndDay({ lat, lon, takenAt }: PendingPhoto): number {
  const solarDay = localDay(takenAt, lon * 4);
  return (solarDay * 20_000 + cell(lat)) * 20_000 + cell(lon);
}

/** Closes in on the highest photo by halving the gaps on either side of the highest so far. */
async function findSummit(outing: Outing, tried: Set<number>, open: Open): Promise<void> {
  for (;;) {
    const indexes = [...tried].sort((a, b) => a - b);
    const altitudes = indexes.map((index) => altitudeOf(outing[index]));
    const top = altitudes.indexOf(Math.max(...altitudes));
    const halfway = [indexes[top - 1] ?? -1, indexes[top + 1] ?? outing.length]
      .filter((neighbour) => Math.abs(neighbour - indexes[top]) > 1)
      .map((neighbour) => (neighbour + indexes[top]) >> 1);
    if (halfway.length === 0) return;
    for (const index of halfway) {
      tried.add(index);
      await open(outing[index]);
    }
  }
}

async function sample(outing: Outing, open: Open): Promise<void> {
  outing.sort((a, b) => a.takenAt - b.takenAt);
  const tried = new Set<number>();
  const altitudes: number[] = [];
  for (const fraction of SAMPLED_AT) {
    const index = Math.round(fraction * (outing.length - 1));
    if (altitudes.length === ALTITUDES_WANTED || tried.has(index)) continue;
    tried.add(index);
    await open(outing[index]);
    const { altitudeM } = outing[index];
    if (altitudeM !== null) altitudes.push(altitudeM);
  }
  if (Math.max(...altitudes) - Math.min(...altitudes) > CLIMB_M) await findSummit(outing, tried, open);
  // One photo left unopened would count the ground below as visited.
  if (outing.some(isAloft)) {
    for (const photo of outing) await open(photo);
  }
}

/** The photos with no altitude that were taken moments from one high in the air. */
async function findInFlight(photos: readonly PendingPhoto[], pace: Pace): Promise<Set<PendingPhoto>> {
  const slotOf = (photo: PendingPhoto): number => Math.floor(photo.takenAt / SAME_FLIGHT.ms);
  const aloft = await groupBy(photos.filter(isAloft), slotOf, pace);
  const isBeside = (photo: PendingPhoto, slot: number): boolean =>
    aloft
      .get(slotOf(photo) + slot)
      ?.some(
        (other) =>
          Math.abs(other.takenAt - photo.takenAt) <= SAME_FLIGHT.ms &&
          distanceKm(other.lat, other.lon, photo.lat, photo.lon) <= SAME_FLIGHT.km,
      ) ?? false;
  const inFlight = new Set<PendingPhoto>();
  await eachPaced(photos.length, pace, (index) => {
    const photo = photos[index];
    if (photo.altitudeM === null && [-1, 0, 1].some((slot) => isBeside(photo, slot))) inFlight.add(photo);
  });
  return inFlight;
}

export interface AltitudeFindings {
  inFlight: Set<PendingPhoto>;
  /** How many photos belong to outings with no altitude because their originals are not on the device. */
  inCloud: number;
}

/** Fills in `altitudeM` on the photos that it opens, and saves it so that none is opened twice. */
export async function readAltitudes(
  job: ScanJob,
  photos: readonly PendingPhoto[],
): Promise<AltitudeFindings> {
  const { journal, library, stage } = job;
  const outings = [...(await groupBy(photos, placeAndDay, stage.pace)).values()];
  const elsewhere = new Set<PendingPhoto>();
  const unsaved: PendingPhoto[] = [];
  let inCloud = 0;

  async function open(photo: PendingPhoto): Promise<void> {
    if (photo.headerRead || elsewhere.has(photo)) return;
    await stage.pace();
    // The library has placed the photo, so it counts even if its file will not open.
    const header = await library.readHeader(photo.assetId).catch(() => null);
    if (header === 'inCloud') elsewhere.add(photo);
    else if (header)
      unsaved.push(Object.assign(photo, { headerRead: true, altitudeM: header.altitudeM ?? null }));
  }

  async function visit(outing: Outing): Promise<void> {
    await sample(outing, open);
    if (outing.some((photo) => elsewhere.has(photo)) && outing.every((photo) => photo.altitudeM === null)) {
      inCloud += outing.length;
    }
  }

  await runPass(job, outings, {
    read: visit,
    save: () => saveAltitudes(journal.ledger.db, unsaved.splice(0)),
    onProgress: (done) => stage.progress({ step: 'Reading altitudes', done, total: outings.length }),
  });
  return { inFlight: await findInFlight(photos, stage.pace), inCloud };
}
