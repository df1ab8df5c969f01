import { AIRPORT_UNITS, NO_ELEVATION, type BordersHeader } from '../../src/borders-format';
import { writePack } from '../../src/pack';
import type { Airport } from '../sources/airports';
import type { BorderTree } from './build-tree';

export function packBorders(
  tree: BorderTree,
  airports: Airport[],
  header: Pick<BordersHeader, 'version' | 'regions'>,
): Uint8Array {
  const airportWords = [...airports]
    .sort((a, b) => a.lat - b.lat)
    .flatMap(({ lat, lon, elevationM }) => [
      Math.round(lat * AIRPORT_UNITS),
      Math.round(lon * AIRPORT_UNITS),
      elevationM ?? NO_ELEVATION,
    ]);
  const words = new Int32Array(tree.words.length + airportWords.length);
  words.set(tree.words);
  words.set(airportWords, tree.words.length);
  return writePack<BordersHeader>({
    header: {
      ...header,
      areas: tree.areas.map(({ country, usState, continent, timeZone }) => [
        country,
        usState,
        continent,
        timeZone,
      ]),
      airportsAt: tree.words.length,
    },
    words,
  });
}
