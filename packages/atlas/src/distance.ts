export const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

export interface Position {
  lat: number;
  lon: number;
}

/** Great-circle distance by the haversine formula. Takes plain numbers because hot loops call it. */
export function distanceKm(lat1: number, lon1: number, lat2: number, lon2: number): number {
  const northward = Math.sin(((lat2 - lat1) * RADIANS) / 2);
  const eastward = Math.sin(((lon2 - lon1) * RADIANS) / 2);
  const haversine =
    northward * northward + Math.cos(lat1 * RADIANS) * Math.cos(lat2 * RADIANS) * eastward * eastward;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** False for NaN too. */
export function isOnEarth(lat: number, lon: number): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}
