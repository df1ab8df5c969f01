import type { Borders, RegionLevel } from '@milestones/atlas/atlas';
import { distanceKm, KM_PER_DEGREE, type Position } from '@milestones/atlas/distance';
import { dotShows, type MapDot } from '../map/scene';
import { clamp } from '../map/vector/camera';
import { TOUCH } from '../theme/metrics';

const FIELDS = { country: 'country', us_state: 'usState', continent: 'continent' } as const;
/** A tap this many points from the middle of a dot is on it. */
const ON_DOT = 2.5;

interface Tap {
  position: Position;
  kmPerPoint: number;
}

/** The code of the region that a tap on the map means. */
export function pickRegion(
  borders: Borders,
  level: RegionLevel,
  dots: readonly MapDot[],
  tap: Tap,
): string | null {
  const { lat, lon } = tap.position;
  const under = borders.locate(lat, lon)[FIELDS[level]];
  if (dots.some(({ id }) => id === under)) return under;

  // At sea a dot has a thumb's reach. On land it gains that as the map comes closer, or from afar Andorra and
  // Monaco would between them take every tap on France.
  let reach = under ? clamp(KM_PER_DEGREE / tap.kmPerPoint, ON_DOT, TOUCH / 2) : TOUCH / 2;
  let picked = under;
  for (const dot of dots) {
    const points = distanceKm(lat, lon, dot.position.lat, dot.position.lon) / tap.kmPerPoint;
    if (points < reach && dotShows(dot, tap.kmPerPoint)) [picked, reach] = [dot.id, points];
  }
  return picked;
}
