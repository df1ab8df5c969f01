/**
 * In the body of shapes.bin a shape is a count of polygons, a polygon a count of rings, and a ring a count of
 * steps, its first x and y, and the steps, each dx << 16 | dy.
 */
import type { RegionLevel } from './atlas';

export const SHAPE_UNITS_PER_DEGREE = 10_000;

export type Detail = 'coarse' | 'fine';
export type SheetName = `${RegionLevel} ${Detail}`;

/** Where each sheet starts in the body, and the codes of its shapes in order. */
export type ShapesHeader = Record<SheetName, { at: number; codes: string[] }>;
