import type { AtlasFiles, Shape, Shapes } from './atlas';
import { onFirstUse } from './on-first-use';
import { readPack, type Pack } from './pack';
import { SHAPE_UNITS_PER_DEGREE, type ShapesHeader, type SheetName } from './shapes-format';

function readSheet({ header, words }: Pack<ShapesHeader>, name: SheetName): Shape[] {
  const units = SHAPE_UNITS_PER_DEGREE;
  let at = header[name].at;

  function readRing(): number[][] {
    const steps = words[at++];
    let x = words[at++];
    let y = words[at++];
    const ring = [[x / units, y / units]];
    for (const end = at + steps; at < end; at += 1) {
      x += words[at] >> 16;
      y += (words[at] << 16) >> 16;
      ring.push([x / units, y / units]);
    }
    return ring;
  }

  function readList<Item>(readItem: () => Item): Item[] {
    return Array.from({ length: words[at++] }, readItem);
  }

  return header[name].codes.map((code) => ({
    code,
    geometry: { type: 'MultiPolygon', coordinates: readList(() => readList(readRing)) },
  }));
}

export function openShapes(files: Pick<AtlasFiles, 'readAsset'>): Shapes {
  const openPack = onFirstUse(async () => readPack<ShapesHeader>(await files.readAsset('shapes')));
  const sheets: Partial<Record<SheetName, Shape[]>> = {};
  return {
    async load(level, detail): Promise<Shape[]> {
      const pack = await openPack();
      const name: SheetName = `${level} ${detail}`;
      return (sheets[name] ??= readSheet(pack, name));
    },
  };
}
