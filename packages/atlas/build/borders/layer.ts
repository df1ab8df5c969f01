import { bboxClip } from '@turf/bbox-clip';
import type { Area } from '../../src/atlas';
import { EDGE_LAT, EDGE_LON, UNITS_PER_LAT, UNITS_PER_LON } from '../../src/borders-format';
import { polygonsOf, signedArea, wind, type Point, type Polygon, type Ring } from '../geometry';

/** A square of the quadtree, in grid units. */
export interface Cell {
  x: number;
  y: number;
  size: number;
}

/** The answer for a point starts as open ocean, and each layer that holds the point paints over it in turn. */
export interface Layer {
  /** Returns the area that it was given where it has nothing to say. */
  paint(area: Area): Area;
  /** In grid units, holes clockwise. Null where the layer fills the cell. */
  rings: Ring[] | null;
  /** Layers of one mosaic are meant to meet without gaps. */
  mosaic?: 'zones' | 'states';
}

const NEGLIGIBLE_AREA = 0.5;

export function pointToGrid(point: Point): Point {
  return [
    Math.round((point[0] + EDGE_LON) * UNITS_PER_LON),
    Math.round((point[1] + EDGE_LAT) * UNITS_PER_LAT),
  ];
}

export function toGrid(polygons: Polygon[]): Ring[] {
  return polygons.flatMap((polygon) => wind(polygon, 'anticlockwise')).map((ring) => ring.map(pointToGrid));
}

/** South-west first, row by row. */
export function quartersOf({ x, y, size }: Cell): Cell[] {
  const half = size / 2;
  return [0, 1, 2, 3].map((index) => ({ x: x + (index & 1) * half, y: y + (index >> 1) * half, size: half }));
}

export function coveredArea(rings: Ring[]): number {
  return rings.reduce((sum, ring) => sum + signedArea(ring), 0);
}

function areAligned(a: Point, b: Point, c: Point): boolean {
  return (a[0] === b[0] && b[0] === c[0]) || (a[1] === b[1] && b[1] === c[1]);
}

/** Clipping leaves runs of points along the cell's sides, of which only the ends matter. */
function dropStraightRuns(ring: Ring): Ring {
  const kept: Ring = [];
  for (const point of ring) {
    const last = kept.length - 1;
    if (last > 0 && areAligned(kept[last - 1], kept[last], point)) kept.pop();
    kept.push(point);
  }
  return kept;
}

export function clipLayers(layers: Layer[], { x, y, size }: Cell): Layer[] {
  return layers.flatMap((layer) => {
    if (!layer.rings) return layer;
    const { geometry } = bboxClip({ type: 'Polygon', coordinates: layer.rings }, [x, y, x + size, y + size]);
    const rings = polygonsOf(geometry)[0].filter((ring) => Math.abs(signedArea(ring)) > NEGLIGIBLE_AREA);
    const area = coveredArea(rings);
    if (area < NEGLIGIBLE_AREA) return [];
    return { ...layer, rings: size * size - area < NEGLIGIBLE_AREA ? null : rings.map(dropStraightRuns) };
  });
}
