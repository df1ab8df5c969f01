import { KM_PER_DEGREE, type Position } from '../../src/distance';
import { UNITS_PER_DEGREE } from '../../src/gazetteer-format';

const STEP_KM = 0.05;
const DIRECTIONS = 16;

/** The position itself if it suits, or else the nearest one that does. */
export function nearestSpot(
  { lat, lon }: Position,
  withinKm: number,
  suits: (spot: Position) => boolean,
): Position | null {
  for (let km = 0; km <= withinKm; km += STEP_KM) {
    for (let direction = 0; direction < DIRECTIONS; direction += 1) {
      const bearing = (2 * Math.PI * direction) / DIRECTIONS;
      const northward = (km * Math.cos(bearing)) / KM_PER_DEGREE;
      const eastward = (km * Math.sin(bearing)) / KM_PER_DEGREE / Math.cos((lat * Math.PI) / 180);
      const spot = { lat: asStored(lat + northward), lon: asStored(lon + eastward) };
      if (suits(spot)) return spot;
    }
  }
  return null;
}

/** Rounding afterwards could carry a spot back across the border. */
function asStored(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}
