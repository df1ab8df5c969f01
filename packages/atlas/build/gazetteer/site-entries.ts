import type { Borders, PlaceKind } from '../../src/atlas';
import { distanceKm, type Position } from '../../src/distance';
import { foldWords } from '../../src/fold';
import { RANGE_KM } from '../../src/gazetteer-format';
import { indexPositions } from '../position-index';
import type { Airport } from '../sources/airports';
import { readNotablePlaces, type NotablePlace } from '../sources/notable-places';
import type { Entry } from './entry';
import { nearestSpot } from './nearest-spot';

const AIRPORTS = {
  large: { weight: 48, codeWeight: 56, reachKm: 2.2 },
  scheduled: { weight: 36, codeWeight: 43, reachKm: 1 },
  other: { weight: 28, codeWeight: 33, reachKm: 0.8 },
};
const NOTABLE_WEIGHT = 53;
const USUAL_REACH_KM: Partial<Record<PlaceKind, number>> = {
  landmark: 0.25,
  park: 15,
  summit: 1,
  pass: 1,
  cape: 1.5,
  extreme: 1,
};
/** A site this near to its town's edge is in that town. */
const TOWN_MARGIN_KM = 4;
/** Outside the US, a site is in the state that the towns this near to it agree on. */
const STATE_WITNESSES = { count: 3, withinKm: 100 };
const BORDER_PROBE_KM = 0.6;

/** Words that people leave out: "Heathrow", "Yosemite", "Fuji". */
const GENERIC_WORDS =
  /^(Mount|Lake|Cerro|The) | (International |Regional )?Airport$| National (Park|Monument|Reserve)$/g;

/** What is left of an airport's name without its city's, which should find the city first. */
function nickname({ name, city }: Airport): string {
  const cityWords = foldWords(city ?? '');
  return foldWords(name.replace(GENERIC_WORDS, ''))
    .filter((word) => !cityWords.includes(word))
    .join(' ');
}

/** Airports and notable places. */
export function siteEntries(airports: Airport[], towns: Entry[], locate: Borders['locate']): Entry[] {
  const near = indexPositions(towns);
  const usStateNames = new Map(towns.map((town) => [town.usState, town.state]));

  function whereabouts({ lat, lon }: Position): Pick<Entry, 'lat' | 'lon' | 'country' | 'usState' | 'state'> {
    const { country, usState } = locate(lat, lon);
    if (usState) return { lat, lon, country, usState, state: usStateNames.get(usState) ?? null };
    const witnesses = near({ lat, lon }, 20, STATE_WITNESSES.withinKm)
      .filter((town) => town.country === country)
      .slice(0, STATE_WITNESSES.count);
    const states = new Set(witnesses.map((town) => town.state));
    return { lat, lon, country, usState, state: states.size === 1 ? witnesses[0].state : null };
  }

  function airportEntry(airport: Airport): Entry {
    const { weight, codeWeight, reachKm } = AIRPORTS[airport.size];
    const { name, city, elevationM } = airport;
    const names = {
      usualNames: [nickname(airport)],
      otherNames: city ? [`${city} Airport`] : [],
    };
    const codes = { values: airport.codes, weight: codeWeight };
    return {
      kind: 'airport',
      name,
      city,
      elevationM,
      weight,
      reachKm,
      codes,
      ...names,
      ...whereabouts(airport),
    };
  }

  /** A summit or a waterfall on a border is the same place from either side, so each side gets a point of its own. */
  function sidesOf(place: NotablePlace): Position[] {
    const sides = place.countries.flatMap(
      (country) =>
        nearestSpot(place, BORDER_PROBE_KM, ({ lat, lon }) => locate(lat, lon).country === country) ?? [],
    );
    return sides.length ? sides : [place];
  }

  function cityOf(place: NotablePlace, { lat, lon }: Position): string | null {
    const { country } = locate(lat, lon);
    const holdsPlace = (town: Entry): boolean =>
      town.name === place.town &&
      town.country === country &&
      distanceKm(lat, lon, town.lat, town.lon) <= (town.reachKm ?? 0) + TOWN_MARGIN_KM;
    const town = near(place, Infinity, RANGE_KM).find(holdsPlace);
    return town ? (town.city ?? town.name) : null;
  }

  function notableEntries(place: NotablePlace): Entry[] {
    const { kind, name, elevationM } = place;
    const reachKm = place.reachKm ?? USUAL_REACH_KM[kind];
    const at = (point: Position): Entry => ({
      kind,
      name,
      elevationM,
      reachKm,
      city: cityOf(place, point),
      ...whereabouts(point),
    });
    const usualNames = [name, ...place.otherNames].flatMap((each) => [each, each.replace(GENERIC_WORDS, '')]);
    const [first, ...others] = sidesOf(place).map(at);
    return [{ ...first, usualNames, weight: NOTABLE_WEIGHT, wellKnown: true }, ...others];
  }

  return [...airports.map(airportEntry), ...readNotablePlaces().flatMap(notableEntries)];
}
