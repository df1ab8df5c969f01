import type { BordersHeader } from '../../src/borders-format';
import { foreignCountryNames, usualCountryNames } from '../countries';
import type { Entry } from './entry';

/** Below the greatest cities, so that "par" offers Paris before Paraguay, and "new york" the city before the state. */
const COUNTRY_WEIGHT = 64;
const STATE_WEIGHT = 54;
const STATE_CODE_WEIGHT = 48;

export function regionEntries(regions: BordersHeader['regions']): Entry[] {
  const countries = regions.country.map(([code, name, , lat, lon]): Entry => ({
    kind: 'country',
    name,
    lat,
    lon,
    country: code,
    usState: null,
    state: null,
    weight: COUNTRY_WEIGHT,
    usualNames: usualCountryNames(code),
    otherNames: foreignCountryNames(code),
  }));
  const states = regions.us_state.map(([code, name, , lat, lon]): Entry => ({
    kind: 'us_state',
    name,
    lat,
    lon,
    country: 'US',
    usState: code,
    state: name,
    weight: STATE_WEIGHT,
    codes: { values: [code.replace('US-', '')], weight: STATE_CODE_WEIGHT },
  }));
  return [...countries, ...states];
}
