import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import type { AtlasFiles, Detail, RegionLevel, Scenery, Shape, Shapes } from './atlas';
import { onFirstUse } from './on-first-use';
import { readPack } from './pack';
import { SHAPE_UNITS_PER_DEGREE, type ShapeRow, type ShapesHeader } from './shapes-format';

interface Cursor {
  words: Int32Array;
  at: number;
}

function readLine(cursor: Cursor): Position[] {
  const { words, at } = cursor;
  const units = SHAPE_UNITS_PER_DEGREE;
  const end = at + 3 + words[at];
  let x = words[at + 1];
  let y = words[at + 2];
  const line = [[x / units, y / units]];
  for (let step = at + 3; step < end; step += 1) {
    x += words[step] >> 16;
    y += (words[step] << 16) >> 16;
    line.push([x / units, y / units]);
  }
  cursor.at = end;
  return line;
}

function readList<Item>(cursor: Cursor, readItem: (cursor: Cursor) => Item): Item[] {
  return Array.from({ length: cursor.words[cursor.at++] }, () => readItem(cursor));
}

function readLines(cursor: Cursor): MultiLineString {
  return { type: 'MultiLineString', coordinates: readList(cursor, readLine) };
}

function readPolygons(cursor: Cursor): MultiPolygon {
  return { type: 'MultiPolygon', coordinates: readList(cursor, () => readList(cursor, readLine)) };
}

function lazyShape(words: Int32Array, [code, at, south, west, north, east]: ShapeRow): Shape {
  let geometry: MultiPolygon | undefined;
  return {
    code,
    bounds: { south, west, north, east },
    get geometry(): MultiPolygon {
      return (geometry ??= readPolygons({ words, at }));
    },
  };
}

export function openShapes(files: Pick<AtlasFiles, 'readAsset'>): Shapes {
  const openPack = onFirstUse(async () => readPack<ShapesHeader>(await files.readAsset('shapes')));
  const shapes: Record<Detail, Partial<Record<RegionLevel, Shape[]>>> = { coarse: {}, fine: {} };
  const scenery: Partial<Record<Detail, Scenery>> = {};
  return {
    async load(level, detail): Promise<Shape[]> {
      const { header, words } = await openPack();
      return (shapes[detail][level] ??= header[detail][level].map((row) => lazyShape(words, row)));
    },
    async scenery(detail): Promise<Scenery> {
      const { header, words } = await openPack();
      return (scenery[detail] ??= {
        lakes: readPolygons({ words, at: header[detail].lakes }),
        rivers: readLines({ words, at: header[detail].rivers }),
        stateLines: readLines({ words, at: header[detail].stateLines }),
      });
    },
  };
}
