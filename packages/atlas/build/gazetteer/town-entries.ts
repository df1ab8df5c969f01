import type { Borders } from '../../src/atlas';
import { RANGE_KM } from '../../src/gazetteer-format';
import { indexPositions } from '../position-index';
import { usStateOf, type Town } from '../sources/towns';
import { findDistricts, townReachKm } from './districts';
import type { Entry } from './entry';
import { createStateNamer } from './state-names';

/** Other names are half of the gazetteer's size, and few people use them for smaller towns. */
const KEEPS_OTHER_NAMES = 20_000;
const WELL_KNOWN_POPULATION = 750_000;
const FEATURE_WEIGHTS: Record<string, number> = { PPLC: 5, PPLA: 1, PPLX: -4 };

function weightOf({ population, feature, otherNames }: Town): number {
  // A town that many languages have a name for is better known than its size suggests.
  const fame = Math.min(4, otherNames.split(',').length / 12);
  return 10 * Math.log10(Math.max(population, 200)) + (FEATURE_WEIGHTS[feature] ?? 0) + fame - 3;
}

export function townEntries(towns: Town[], locate: Borders['locate']): Entry[] {
  const cities = findDistricts(towns, indexPositions(towns));
  const stateOf = createStateNamer(towns);
  return towns.map((town) => {
    const { name, lat, lon, country, population, feature } = town;
    const city = cities.get(town);
    const area = locate(lat, lon);
    const bordersAgree = area.country === country && area.usState === usStateOf(town);
    const isSeat = feature === 'PPLC' || feature === 'PPLA';
    return {
      kind: 'town',
      name,
      lat,
      lon,
      country,
      usState: usStateOf(town),
      state: stateOf(town),
      city: city?.name,
      population: city ? 0 : Math.max(1, population),
      reachKm: bordersAgree ? Math.min(RANGE_KM, townReachKm(town)) : 0,
      wellKnown: feature === 'PPLC' || (!city && population >= WELL_KNOWN_POPULATION),
      weight: weightOf(town),
      usualNames: town.asciiName === name ? [] : [town.asciiName],
      otherNames: isSeat || population >= KEEPS_OTHER_NAMES ? town.otherNames.split(',') : [],
    };
  });
}
