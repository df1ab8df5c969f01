import type { Bounds } from '@milestones/atlas/atlas';
import type { LineString, MultiLineString, MultiPolygon, Polygon } from 'geojson';

/** One island, lake or river: the unit that is projected, or skipped for being out of view. */
export interface Part {
  geometry: Polygon | LineString;
  bounds: Bounds;
}

const known = new WeakMap<MultiPolygon | MultiLineString, Part[]>();

function boundsOf(line: readonly number[][]): Bounds {
  let [south, west, north, east] = [90, 180, -90, -180];
  for (let i = 0; i < line.length; i++) {
    const lon = line[i][0];
    const lat = line[i][1];
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return { south, west, north, east };
}

export function partsOf(whole: MultiPolygon | MultiLineString): Part[] {
  let parts = known.get(whole);
  if (!parts) {
    parts =
      whole.type === 'MultiPolygon'
        ? whole.coordinates.map((coordinates) => ({
            geometry: { type: 'Polygon', coordinates },
            bounds: boundsOf(coordinates[0]),
          }))
        : whole.coordinates.map((coordinates) => ({
            geometry: { type: 'LineString', coordinates },
            bounds: boundsOf(coordinates),
          }));
    known.set(whole, parts);
  }
  return parts;
}
