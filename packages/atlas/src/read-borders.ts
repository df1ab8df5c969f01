import { createAirportFinder } from './airport-finder';
import type { Atlas } from './atlas';
import type { BordersHeader } from './borders-format';
import { createGeoid } from './geoid';
import { createLocator } from './locator';
import { readPack } from './pack';
import { createRegionCatalog } from './region-catalog';

/** Keeps `bytes` and answers from them, so the file's size is all the memory that borders take. */
export function readBorders(bytes: Uint8Array): Pick<Atlas, 'borders' | 'regions'> {
  const { header, words } = readPack<BordersHeader>(bytes);
  const areas = header.areas.map(([country, usState, continent, timeZone]) => ({
    country,
    usState,
    continent,
    timeZone,
  }));
  return {
    borders: {
      version: header.version,
      locate: createLocator(words, areas),
      airportAt: createAirportFinder(words.subarray(header.airportsAt, header.geoidAt)),
      geoidHeightM: createGeoid(words.subarray(header.geoidAt)),
    },
    regions: createRegionCatalog(header.regions),
  };
}
