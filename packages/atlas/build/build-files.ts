import { createLocator } from '../src/locator';
import { buildBorderTree } from './borders/build-tree';
import { packBorders } from './borders/pack-borders';
import { fingerprint } from './fingerprint';
import { regionEntries } from './gazetteer/region-entries';
import { siteEntries } from './gazetteer/site-entries';
import { townEntries } from './gazetteer/town-entries';
import { writeGazetteer } from './gazetteer/write-gazetteer';
import { listRegions } from './list-regions';
import { buildShapes } from './shapes/build-shapes';
import { packShapes } from './shapes/pack-shapes';
import { readAirports } from './sources/airports';
import { readUsStates } from './sources/outlines';
import { readTowns } from './sources/towns';

/** The content of each file in dist/. Borders come first, because places and shapes take their regions from them. */
export function buildFiles(): Record<string, Uint8Array> {
  const states = readUsStates();
  const towns = readTowns();
  const tree = buildBorderTree(states, towns);
  const locate = createLocator(tree.words, tree.areas);
  const shapes = packShapes(buildShapes(states, locate));

  const airports = readAirports();
  const regions = listRegions(tree.areas, locate, towns);
  const settlements = townEntries(towns, locate);
  const gazetteer = writeGazetteer([
    ...settlements,
    ...siteEntries(airports, settlements, locate),
    ...regionEntries(regions),
  ]);

  const version = fingerprint([packBorders(tree, airports, { regions, version: '' }), shapes, gazetteer]);
  return {
    'borders.bin': packBorders(tree, airports, { regions, version }),
    'shapes.bin': shapes,
    'gazetteer.db': gazetteer,
  };
}
