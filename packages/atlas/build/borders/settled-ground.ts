import { WORLD_SIZE } from '../../src/borders-format';
import type { Position } from '../../src/distance';
import type { Point } from '../geometry';
import { pointToGrid } from './layer';

/** Squares 2.4 km tall, and up to twice as wide. */
const SQUARE_BITS = 11;
const SQUARES_PER_ROW = WORLD_SIZE >> SQUARE_BITS;

function squareOf(point: Point): number {
  return (point[1] >> SQUARE_BITS) * SQUARES_PER_ROW + (point[0] >> SQUARE_BITS);
}

/** Tells whether a point of the grid is within a few kilometres of a town. */
export function settledGround(towns: Position[]): (point: Point) => boolean {
  const bits = new Uint8Array(SQUARES_PER_ROW ** 2 / 8);
  for (const { lat, lon } of towns) {
    const centre = squareOf(pointToGrid([lon, lat]));
    for (const middle of [centre - SQUARES_PER_ROW, centre, centre + SQUARES_PER_ROW]) {
      for (const square of [middle - 1, middle, middle + 1]) bits[square >> 3] |= 1 << (square & 7);
    }
  }
  return (point) => ((bits[squareOf(point) >> 3] >> (squareOf(point) & 7)) & 1) === 1;
}
