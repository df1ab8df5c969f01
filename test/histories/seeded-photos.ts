import type { Position } from '@milestones/atlas/distance';
import { DAY_MS, MINUTE_MS } from '@milestones/core/time/local-time';
import type { Shot } from '../stand-ins/photo-library';
import { seededRandom } from '../stand-ins/randomness';

interface LibraryOptions {
  photos: number;
  seed: number;
  towns: readonly Position[];
  now: number;
}

const SPAN_MS = 20 * 365 * DAY_MS;

/**
 * Twenty years of photos, taken a handful at a time around a home and on a trip every other month. A tenth have no
 * position, and a fifth of the outings are climbs.
 */
export function seededPhotos({ photos, seed, towns, now }: LibraryOptions): {
  home: Position;
  shots: Shot[];
} {
  const random = seededRandom(seed);
  const anyTown = (): Position => towns[Math.floor(random() * towns.length)];
  const home = anyTown();
  const townByWeek = Array.from({ length: SPAN_MS / (7 * DAY_MS) + 1 }, () =>
    random() < 0.12 ? anyTown() : home,
  );
  const shots: Shot[] = [];
  while (shots.length < photos) {
    const elapsed = Math.round((shots.length / photos) * SPAN_MS);
    const town = townByWeek[Math.floor(elapsed / (7 * DAY_MS))];
    const [lat, lon] = [town.lat + (random() - 0.5) / 2, town.lon + (random() - 0.5) / 2];
    const groundM = random() ** 3 * 2500;
    const riseM = random() < 0.2 ? 40 : 1;
    const size = Math.min(Math.ceil(random() ** 3 * 30), photos - shots.length);
    for (let shot = 0; shot < size; shot++) {
      const placed = random() >= 0.1;
      shots.push({
        name: 'IMG',
        time: now - SPAN_MS + elapsed + shot * MINUTE_MS,
        lat: placed ? lat + random() / 300 : undefined,
        lon: placed ? lon + random() / 300 : undefined,
        altitudeM: groundM + riseM * Math.min(shot, size - shot),
      });
    }
  }
  return { home, shots };
}
