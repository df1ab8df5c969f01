import type { Bounds } from '@milestones/atlas/atlas';
import type { Position } from '@milestones/atlas/distance';

export const WHOLE_EARTH: Bounds = { south: -90, west: -180, north: 90, east: 180 };

const wrap = (lon: number): number => (Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360));

/** GeoJSON and d3 put longitude first. */
export const lonLat = ({ lat, lon }: Position): [number, number] => [lon, lat];

export const degreesWide = ({ west, east }: Bounds): number =>
  east >= west ? east - west : east - west + 360;

export const centreOf = (bounds: Bounds): Position => ({
  lat: (bounds.south + bounds.north) / 2,
  lon: wrap(bounds.west + degreesWide(bounds) / 2),
});

/** The narrowest box around one position or more: it leaves out the widest gap between their longitudes. */
export function boundsAround(positions: readonly Position[]): Bounds {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon).sort((a, b) => a - b);
  let west = lons[0];
  let east = lons[lons.length - 1];
  let widestGap = west + 360 - east;
  for (let i = 1; i < lons.length; i++) {
    if (lons[i] - lons[i - 1] <= widestGap) continue;
    west = lons[i];
    east = lons[i - 1];
    widestGap = west - east;
  }
  return { south: Math.min(...lats), west, north: Math.max(...lats), east };
}

/** Adds degrees on every side, up to the poles and once round the Earth. */
export function widen(bounds: Bounds, latDegrees: number, lonDegrees: number): Bounds {
  const allRound = degreesWide(bounds) + 2 * lonDegrees >= 360;
  return {
    south: Math.max(-90, bounds.south - latDegrees),
    west: allRound ? -180 : wrap(bounds.west - lonDegrees),
    north: Math.min(90, bounds.north + latDegrees),
    east: allRound ? 180 : wrap(bounds.east + lonDegrees),
  };
}

/** Only `view` may cross the antimeridian: shapes are cut there. */
export function touches(view: Bounds, shape: Bounds): boolean {
  if (shape.south > view.north || shape.north < view.south) return false;
  return view.west <= view.east
    ? shape.west <= view.east && shape.east >= view.west
    : shape.west <= view.east || shape.east >= view.west;
}
