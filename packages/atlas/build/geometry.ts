import type { Geometry } from 'geojson';
import simplify from 'simplify-js';

/** x then y, as in GeoJSON. */
export type Point = number[];
/** Ends where it starts. */
export type Ring = Point[];
/** The outer ring, then the holes. */
export type Polygon = Ring[];

export function polygonsOf(geometry: Geometry | null): Polygon[] {
  if (geometry?.type === 'Polygon') return [geometry.coordinates];
  return geometry?.type === 'MultiPolygon' ? geometry.coordinates : [];
}

/** Positive for a ring that runs anticlockwise. */
export function signedArea(ring: Ring): number {
  let twice = 0;
  for (let i = 1; i < ring.length; i += 1) {
    twice += (ring[i - 1][0] - ring[i][0]) * (ring[i - 1][1] + ring[i][1] - 2 * ring[0][1]);
  }
  return twice / 2;
}

/** Turns the outer ring the given way, and the holes the other. */
export function wind(polygon: Polygon, outer: 'clockwise' | 'anticlockwise'): Polygon {
  return polygon.map((ring, index) => {
    const anticlockwise = (index === 0) === (outer === 'anticlockwise');
    return signedArea(ring) > 0 === anticlockwise ? ring : [...ring].reverse();
  });
}

export function box(west: number, south: number, east: number, north: number): Ring {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** A ring from runs of "lat,lon lat,lon …", the order in which maps show a position. */
export function ringThrough(...runs: string[]): Ring {
  const points = runs.flatMap((run) => run.split(' ')).map((pair) => pair.split(',').map(Number).reverse());
  return [...points, points[0]];
}

/** Adds points until no edge is longer than `step` along either axis. */
export function densify(ring: Ring, step: number): Ring {
  const dense = [ring[0]];
  for (let i = 1; i < ring.length; i += 1) {
    const [x, y] = ring[i - 1];
    const [dx, dy] = [ring[i][0] - x, ring[i][1] - y];
    const parts = Math.ceil(Math.max(Math.abs(dx), Math.abs(dy)) / step);
    for (let part = 1; part < parts; part += 1)
      dense.push([x + (dx * part) / parts, y + (dy * part) / parts]);
    dense.push(ring[i]);
  }
  return dense;
}

export function simplifyLine(line: Point[], tolerance: number): Point[] {
  const points = line.map((point) => ({ x: point[0], y: point[1] }));
  return simplify(points, tolerance, true).map(({ x, y }) => [x, y]);
}

export function extent(points: Point[], axis: 0 | 1): [least: number, most: number] {
  const values = points.map((point) => point[axis]);
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

export function dropSmallRings(polygons: Polygon[], leastArea: number): Polygon[] {
  const isLarge = (ring: Ring): boolean => Math.abs(signedArea(ring)) >= leastArea;
  return polygons.filter(([outer]) => isLarge(outer)).map((polygon) => polygon.filter(isLarge));
}
