import type { MultiPolygon, Position } from 'geojson';
import type { AtlasFiles, Bounds, Detail, Part, RegionLevel, Scenery, Shape, Shapes } from './atlas';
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

const readRings = (cursor: Cursor): Position[][] => readList(cursor, readLine);

/** Passes over a line without making its points, most of which no map will show. */
function skimLine(cursor: Cursor): Bounds {
  const { words, at } = cursor;
  const units = SHAPE_UNITS_PER_DEGREE;
  const end = at + 3 + words[at];
  let [x, y] = [words[at + 1], words[at + 2]];
  let [south, west, north, east] = [y, x, y, x];
  for (let step = at + 3; step < end; step += 1) {
    x += words[step] >> 16;
    y += (words[step] << 16) >> 16;
    if (x < west) west = x;
    if (x > east) east = x;
    if (y < south) south = y;
    if (y > north) north = y;
  }
  cursor.at = end;
  return { south: south / units, west: west / units, north: north / units, east: east / units };
}

function readParts(cursor: Cursor, type: Part['geometry']['type']): Part[] {
  return readList(cursor, () => {
    const start = { ...cursor };
    let geometry: Part['geometry'] | undefined;
    return {
      bounds: type === 'Polygon' ? readList(cursor, skimLine)[0] : skimLine(cursor),
      get geometry(): Part['geometry'] {
        return (geometry ??=
          type === 'Polygon'
            ? { type, coordinates: readRings(start) }
            : { type, coordinates: readLine(start) });
      },
    };
  });
}

function lazyShape(words: Int32Array, [code, at, south, west, north, east]: ShapeRow): Shape {
  let geometry: MultiPolygon | undefined;
  let parts: Part[] | undefined;
  return {
    code,
    bounds: { south, west, north, east },
    get geometry(): MultiPolygon {
      return (geometry ??= { type: 'MultiPolygon', coordinates: readList({ words, at }, readRings) });
    },
    get parts(): Part[] {
      return (parts ??= readParts({ words, at }, 'Polygon'));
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
        lakes: readParts({ words, at: header[detail].lakes }, 'Polygon'),
        rivers: readParts({ words, at: header[detail].rivers }, 'LineString'),
        stateLines: readParts({ words, at: header[detail].stateLines }, 'LineString'),
      });
    },
  };
}
