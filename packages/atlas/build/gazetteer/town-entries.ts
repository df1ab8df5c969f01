import type { Borders } from '../../src/atlas';
import { RANGE_KM } from '../../src/gazetteer-format';
import { indexPositions } from '../position-index';
import { usStateOf, type Town } from '../sources/towns';
import { findDistricts, townReachKm } from './districts';
import type { Entry } from './entry';
import { nearestSpot } from './nearest-spot';
import { createStateNamer } from './state-names';

/** Other names are half of the gazetteer's size, and few people use them for smaller towns. */
const KEEPS_OTHER_NAMES = 25_000;
/** A town that rounding has put just across a border moves home, so that adding it counts the right region. */
const MAX_SHIFT_KM = 1;
const WELL_KNOWN_POPULATION = 750_000;
const FEATURE_WEIGHTS: Record<string, number> = { PPLC: 5, PPLA: 1, PPLX: -4 };

function weightOf({ population, feature, otherNames }: Town): number {
  // A town that many languages have a name for is better known than its size suggests.
  const fame = Math.min(4, otherNames.split(',').length / 12);
  return 10 * Math.log10(Math.max(population, 200)) + (FEATURE_WEIGHTS[feature] ?? 0) + fame - 3;
}

/** Leaves out machine transliterations, which are in lower case ("ba li" for Paris), and airport codes. */
function namesInUse({ name, otherNames }: Town): string[] {
  const initials = name.replace(/[^A-Z]/g, '');
  return otherNames.split(',').filter((other) => other === initials || !/^([a-z' -]+|[A-Z]{3})$/.test(other));
}

/** These stand for their states, so that "Bali" and "Sicily" find something. US states have entries of their own. */
function largestOfEachState(towns: Entry[]): Iterable<Entry> {
  const largest = new Map<string, Entry>();
  for (const town of towns) {
    const state = `${town.country} ${town.state}`;
    if (!town.usState && (town.population ?? 0) > (largest.get(state)?.population ?? 0))
      largest.set(state, town);
  }
  return largest.values();
}

export function townEntries(towns: Town[], locate: Borders['locate']): Entry[] {
  const cities = findDistricts(towns, indexPositions(towns));
  const stateOf = createStateNamer(towns);
  const entries = towns.map((town): Entry => {
    const { name, country, population, feature } = town;
    const city = cities.get(town);
    const spot = nearestSpot(town, MAX_SHIFT_KM, ({ lat, lon }) => {
      const area = locate(lat, lon);
      return area.country === country && area.usState === usStateOf(town);
    });
    const { lat, lon } = spot ?? town;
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
      reachKm: spot ? Math.min(RANGE_KM, townReachKm(town)) : 0,
      wellKnown: feature === 'PPLC' || (!city && population >= WELL_KNOWN_POPULATION),
      weight: weightOf(town),
      usualNames: town.asciiName === name ? [] : [town.asciiName],
      otherNames: isSeat || population >= KEEPS_OTHER_NAMES ? namesInUse(town) : [],
    };
  });
  for (const town of largestOfEachState(entries)) town.otherNames?.push(town.state ?? '');
  return entries;
}
