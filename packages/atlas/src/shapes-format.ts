/**
 * The body of shapes.bin is made of lists and lines. A list is a count and that many items. A line is a count of
 * steps, its first x and y, and the steps, each dx << 16 | dy. A polygon is a list of lines.
 */
import type { Detail, RegionLevel, Scenery } from './atlas';

export const SHAPE_UNITS_PER_DEGREE = 10_000;

/** `at` is where the shape's list of polygons starts in the body. */
export type ShapeRow = [code: string, at: number, south: number, west: number, north: number, east: number];

export type ShapesHeader = Record<Detail, Record<RegionLevel, ShapeRow[]> & Record<keyof Scenery, number>>;
