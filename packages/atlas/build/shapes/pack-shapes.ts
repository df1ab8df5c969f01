import { writePack } from '../../src/pack';
import { SHAPE_UNITS_PER_DEGREE, type SheetName } from '../../src/shapes-format';
import { densify, wind, type Ring } from '../geometry';
import type { Outline } from '../sources/outlines';

/** d3-geo joins points by great circles and flat maps by straight lines. Over this many degrees the two agree. */
const LONGEST_EDGE = { coarse: 3, fine: 0.5 };

export function packShapes(sheets: Record<SheetName, Outline[]>): Uint8Array {
  const words: number[] = [];

  function writeRing(ring: Ring): void {
    const points = ring.map((point) => point.map((degrees) => Math.round(degrees * SHAPE_UNITS_PER_DEGREE)));
    words.push(points.length - 1, points[0][0], points[0][1]);
    for (let i = 1; i < points.length; i += 1) {
      words.push(((points[i][0] - points[i - 1][0]) << 16) | ((points[i][1] - points[i - 1][1]) & 0xffff));
    }
  }

  const contents = Object.entries(sheets).map(([name, outlines]) => {
    const at = words.length;
    const longestEdge = name.endsWith('fine') ? LONGEST_EDGE.fine : LONGEST_EDGE.coarse;
    for (const { polygons } of outlines) {
      words.push(polygons.length);
      for (const polygon of polygons) {
        words.push(polygon.length);
        for (const ring of wind(polygon, 'clockwise')) writeRing(densify(ring, longestEdge));
      }
    }
    return [name, { at, codes: outlines.map(({ code }) => code) }] as const;
  });
  return writePack({ header: Object.fromEntries(contents), words: Int32Array.from(words) });
}
