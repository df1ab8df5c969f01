import type { Detail } from '../../src/atlas';
import { writePack } from '../../src/pack';
import { SHAPE_UNITS_PER_DEGREE, type ShapeRow, type ShapesHeader } from '../../src/shapes-format';
import { densify, extent, wind, type Point, type Polygon } from '../geometry';
import type { Outline } from '../sources/outlines';
import type { Sheet } from './build-shapes';

/** d3-geo joins points by great circles and flat maps by straight lines. Over this many degrees the two agree. */
const LONGEST_EDGE = { coarse: 2, fine: 0.5 };

/** Appends to `words`, and returns where each part starts. */
function writeSheet(words: number[], sheet: Sheet, longestEdge: number): ShapesHeader[Detail] {
  function writeLine(line: Point[]): void {
    const points = densify(line, longestEdge).map((point) =>
      point.map((degrees) => Math.round(degrees * SHAPE_UNITS_PER_DEGREE)),
    );
    words.push(points.length - 1, points[0][0], points[0][1]);
    for (let i = 1; i < points.length; i += 1) {
      words.push(((points[i][0] - points[i - 1][0]) << 16) | ((points[i][1] - points[i - 1][1]) & 0xffff));
    }
  }

  function writeList<Item>(items: Item[], writeItem: (item: Item) => unknown): number {
    const at = words.push(items.length) - 1;
    items.forEach(writeItem);
    return at;
  }

  function writePolygons(polygons: Polygon[]): number {
    return writeList(polygons, (polygon) => writeList(wind(polygon, 'clockwise'), writeLine));
  }

  function writeShape({ code, polygons }: Outline): ShapeRow {
    const [[west, east], [south, north]] = [extent(polygons.flat(2), 0), extent(polygons.flat(2), 1)];
    return [code, writePolygons(polygons), south, west, north, east];
  }

  return {
    country: sheet.country.map(writeShape),
    continent: sheet.continent.map(writeShape),
    us_state: sheet.us_state.map(writeShape),
    lakes: writePolygons(sheet.lakes),
    rivers: writeList(sheet.rivers, writeLine),
    stateLines: writeList(sheet.stateLines, writeLine),
  };
}

export function packShapes(sheets: Record<Detail, Sheet>): Uint8Array {
  const words: number[] = [];
  const header: ShapesHeader = {
    coarse: writeSheet(words, sheets.coarse, LONGEST_EDGE.coarse),
    fine: writeSheet(words, sheets.fine, LONGEST_EDGE.fine),
  };
  return writePack({ header, words: Int32Array.from(words) });
}
