import type { Atlas, AtlasFiles } from './atlas';
import { createGazetteer } from './gazetteer';
import { townsIn, wellKnown } from './prominent-places';
import { onFirstUse } from './on-first-use';
import { readBorders } from './read-borders';
import { reverse } from './reverse';
import { search } from './search';

/** Reads the borders now, and opens the gazetteer when a place is first asked for. */
export async function openAtlas(files: AtlasFiles): Promise<Atlas> {
  const { borders, regions } = readBorders(await files.readAsset('borders'));
  const gazetteer = createGazetteer(files, borders, regions);
  return {
    borders,
    regions,
    places: {
      search: (text, limit) => search(gazetteer, text, limit),
      reverse: (lat, lon) => reverse(gazetteer, lat, lon),
      townsIn: (bounds, limit) => townsIn(gazetteer, bounds, limit),
      wellKnown: onFirstUse(() => wellKnown(gazetteer)),
    },
  };
}
