/**
 * The body of borders.bin is a grid of TILES × TILES references, the nodes that they lead to, the airports and the geoid.
 *
 *     reference < 0     the answer: areas[~reference]
 *     even reference    a split at word reference / 2: four references, south-west first, row by row
 *     odd reference     an outline at word (reference - 1) / 2: the reference for inside, the one for outside,
 *                       a count, and that many points of a closed path, each x << 16 | y within the tile
 *     airport           latitude and longitude in AIRPORT_UNITS, and elevation; ordered by latitude
 *     geoid             16-bit heights in centimetres, in rows from the South Pole, each from −180° to 180°
 */
import type { RegionLevel } from './atlas';

export const TILE_BITS = 15;
export const TILE_SIZE = 1 << TILE_BITS;
export const TILES = 512;
export const WORLD_SIZE = TILES * TILE_SIZE;

/** The grid is that of the source, whose tiles stop just short of the poles and the antimeridian. */
export const EDGE_LAT = 89.9999;
export const EDGE_LON = 179.9999;
export const UNITS_PER_LAT = WORLD_SIZE / (2 * EDGE_LAT);
export const UNITS_PER_LON = WORLD_SIZE / (2 * EDGE_LON);

export const AIRPORT_UNITS = 1e5;
export const AIRPORT_WORDS = 3;
export const NO_ELEVATION = -32768;

export const GEOID_STEPS_PER_DEGREE = 2;
export const GEOID_ROWS = 180 * GEOID_STEPS_PER_DEGREE + 1;
export const GEOID_COLUMNS = 360 * GEOID_STEPS_PER_DEGREE + 1;

type Code = string | null;
export type AreaRow = [country: Code, usState: Code, continent: Code, timeZone: Code];
export type RegionRow = [code: string, name: string, countedApart: boolean, lat: number, lon: number];

export interface BordersHeader {
  version: string;
  /** The first is the open ocean. */
  areas: AreaRow[];
  regions: Record<RegionLevel, RegionRow[]>;
  airportsAt: number;
  geoidAt: number;
}
