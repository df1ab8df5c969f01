import type { Area, Borders } from './atlas';
import * as format from './borders-format';
import { isOnEarth } from './distance';

const JUST_INSIDE = 1e-7;

function clamp(degrees: number, edge: number): number {
  return Math.max(JUST_INSIDE - edge, Math.min(edge - JUST_INSIDE, degrees));
}

/** Walks the tree that borders-format.ts describes. */
export function createLocator(words: Int32Array, areas: readonly Area[]): Borders['locate'] {
  // Hermes interprets: an imported name costs a property read on each use, and a helper costs a call.
  const { EDGE_LAT, EDGE_LON, TILES, TILE_BITS, UNITS_PER_LAT, UNITS_PER_LON } = format;
  const withinTile = format.TILE_SIZE - 1;

  return function locate(lat: number, lon: number): Area {
    if (!(lat < EDGE_LAT && lat > -EDGE_LAT && lon < EDGE_LON && lon > -EDGE_LON)) {
      return isOnEarth(lat, lon) ? locate(clamp(lat, EDGE_LAT), clamp(lon, EDGE_LON)) : areas[0];
    }
    const tree = words;
    let x = (lon + EDGE_LON) * UNITS_PER_LON;
    let y = (lat + EDGE_LAT) * UNITS_PER_LAT;
    let bit = TILE_BITS;
    let reference = tree[(y >> bit) * TILES + (x >> bit)];
    if (reference < 0) return areas[~reference];

    x &= withinTile;
    y &= withinTile;
    do {
      const node = reference >> 1;
      if ((reference & 1) === 0) {
        bit -= 1;
        reference = tree[node + ((y >> bit) & 1) * 2 + ((x >> bit) & 1)];
        continue;
      }
      let outside = 1;
      let above = (tree[node + 3] & 0xffff) > y;
      for (let at = node + 4, end = node + 3 + tree[node + 2]; at < end; at += 1) {
        if ((tree[at] & 0xffff) > y === above) continue;
        above = !above;
        const from = tree[above ? at - 1 : at];
        const to = tree[above ? at : at - 1];
        const fromX = from >>> 16;
        const fromY = from & 0xffff;
        if ((x - fromX) * ((to & 0xffff) - fromY) < ((to >>> 16) - fromX) * (y - fromY)) outside ^= 1;
      }
      reference = tree[node + outside];
    } while (reference >= 0);
    return areas[~reference];
  };
}
