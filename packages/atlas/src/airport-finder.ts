import type { Borders } from './atlas';
import { AIRPORT_UNITS, AIRPORT_WORDS, NO_ELEVATION } from './borders-format';
import { distanceKm, KM_PER_DEGREE } from './distance';

const GROUNDS_KM = 4;
const GROUNDS_UNITS = (GROUNDS_KM / KM_PER_DEGREE) * AIRPORT_UNITS;

export function createAirportFinder(airports: Int32Array): Borders['airportAt'] {
  function firstNorthOf(units: number): number {
    let low = 0;
    let high = airports.length / AIRPORT_WORDS;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (airports[middle * AIRPORT_WORDS] < units) low = middle + 1;
      else high = middle;
    }
    return low * AIRPORT_WORDS;
  }

  return (lat, lon) => {
    const north = lat * AIRPORT_UNITS + GROUNDS_UNITS;
    let nearest = -1;
    let nearestKm = GROUNDS_KM;
    let at = firstNorthOf(north - 2 * GROUNDS_UNITS);
    for (; at < airports.length && airports[at] <= north; at += AIRPORT_WORDS) {
      const km = distanceKm(lat, lon, airports[at] / AIRPORT_UNITS, airports[at + 1] / AIRPORT_UNITS);
      if (km <= nearestKm) {
        nearest = at;
        nearestKm = km;
      }
    }
    if (nearest < 0) return null;
    const elevationM = airports[nearest + 2];
    return { elevationM: elevationM === NO_ELEVATION ? null : elevationM };
  };
}
