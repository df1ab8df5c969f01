/** What keeps home's position off a card, and off any number of cards put together. */
import { distanceKm, type Position } from '@milestones/atlas/distance';
import { isPresent } from '../fixes/counted';
import type { Journal } from '../journal';
import type { Units } from '../settings/settings';
import { E7 } from '../storage/fix-rows';
import { UNITS } from '../text/units';

/** Wide enough for a suburb, since home is often set as the middle of its city. */
export const HOME_ZONE_KM = 30;
/** On a map of a continent, the dots of a few weekends away would ring home, and one alone would cover it. */
export const WEEKEND_ZONE_KM = 300;

const GRID_DEGREES = 3;
/** In kilometres or miles. */
const DISTANCE_STEP = 500;
/** Nearer than this, the grid and the rounding would make the figure plainly wrong. */
const LEAST_DISTANCE_KM = 2000;

/** Says whether a position may be shown. A photo can have none, and then may be. */
export type IsPublic = (position: { lat: number | null; lon: number | null }, zoneKm?: number) => boolean;

async function whereTrackingBegan({ ledger }: Journal): Promise<Position[]> {
  const rows = await ledger.db
    .selectFrom('fixes')
    .select(['lat_e7', 'lon_e7'])
    .where(isPresent)
    .where('source', '=', 'tracked')
    .orderBy('taken_at')
    .limit(1)
    .execute();
  return rows.map((row) => ({ lat: row.lat_e7 / E7, lon: row.lon_e7 / E7 }));
}

/** Every home is kept private, whatever its dates. With none set, the first tracked fix is taken for it. */
export async function readIsPublic(journal: Journal): Promise<IsPublic> {
  const { home } = await journal.settings.get();
  const homes = [
    ...(home ? [home] : await whereTrackingBegan(journal)),
    ...(await journal.settings.pastHomes()),
  ];
  return ({ lat, lon }, zoneKm = HOME_ZONE_KM) =>
    lat === null || lon === null || homes.every((each) => distanceKm(each.lat, each.lon, lat, lon) > zoneKm);
}

/**
 * Rounding a true distance is not enough: each card would draw a ring around its place, and many rings meet in a
 * small spot. This one is measured from the nearest point of a coarse grid, which is all that they can give away.
 */
export function blurredDistanceKm(home: Position, to: Position, units: Units): number | null {
  const snap = (degrees: number): number => Math.round(degrees / GRID_DEGREES) * GRID_DEGREES;
  const km = distanceKm(snap(home.lat), snap(home.lon), to.lat, to.lon);
  const step = DISTANCE_STEP * UNITS[units].distance.size;
  return km < LEAST_DISTANCE_KM ? null : Math.round(km / step) * step;
}
