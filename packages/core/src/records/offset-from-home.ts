import { EARTH_RADIUS_KM, distanceKm, type Position } from '@milestones/atlas/distance';
import { KINDS, type Kind } from './kinds';

const KM_PER_DEGREE = (Math.PI * EARTH_RADIUS_KM) / 180;

/**
 * Kilometres from home in a kind's own direction, negative on the other side of home. East and west are measured
 * along home's parallel, so that they rise with the record. Kinds with no direction give the plain distance.
 */
export function offsetFromHomeKm(kind: Kind, spot: Position, home: Position): number {
  const { measures, sign } = KINDS[kind];
  if (measures === 'latitude') return sign * (spot.lat - home.lat) * KM_PER_DEGREE;
  if (measures === 'longitude') {
    return sign * (spot.lon - home.lon) * KM_PER_DEGREE * Math.cos((home.lat * Math.PI) / 180);
  }
  return distanceKm(home.lat, home.lon, spot.lat, spot.lon);
}
