import type { Borders, PlaceKind } from '../../src/atlas';
import { distanceKm, KM_PER_DEGREE, type Position } from '../../src/distance';
import { indexPositions } from '../position-index';
import type { Airport } from '../sources/airports';
import { readNotablePlaces, type NotablePlace } from '../sources/notable-places';
import type { Entry } from './entry';

const AIRPORTS = {
  large: { weight: 48, codeWeight: 56, reachKm: 2.2 },
  scheduled: { weight: 36, codeWeight: 43, reachKm: 1 },
  other: { weight: 28, codeWeight: 33, reachKm: 0.8 },
};
const NOTABLE_WEIGHT = 54;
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
const BORDER_PROBE_KM = 0.3;

/** Words that people leave out: "Heathrow", "Yosemite", "Fuji". */
const GENERIC_WORDS =
  /^(Mount|Lake|Cerro|The) | (International |Regional )?Airport$| National (Park|Monument|Reserve)$/g;

/** Airports and notable places. */
export function siteEntries(airports: Airport[], towns: Entry[], locate: Borders['locate']): Entry[] {
  const near = indexPositions(towns);
  const usStateNames = new Map(towns.map((town) => [town.usState, town.state]));

  function whereabouts({ lat, lon }: Position): Pick<Entry, 'lat' | 'lon' | 'country' | 'usState' | 'state'> {
    const { country, usState } = locate(lat, lon);
    if (usState) return { lat, lon, country, usState, state: usStateNames.get(usState) ?? null };
    const witnesses = near(
      { lat, lon },
      STATE_WITNESSES.count,
      STATE_WITNESSES.withinKm,
      (town) => town.country === country,
    );
    const states = new Set(witnesses.map((town) => town.state));
    return { lat, lon, country, usState, state: states.size === 1 ? witnesses[0].state : null };
  }

  function airportEntry(airport: Airport): Entry {
    const { weight, codeWeight, reachKm } = AIRPORTS[airport.size];
    const { name, city, elevationM } = airport;
    const names = {
      usualNames: [name.replace(GENERIC_WORDS, '')],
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
  function otherSides({ lat, lon, countries }: NotablePlace): Position[] {
    const step = BORDER_PROBE_KM / KM_PER_DEGREE;
    const probes = Array.from({ length: 16 }, (_, index) => ({
      lat: lat + step * Math.sin((index * Math.PI) / 8),
      lon: lon + (step * Math.cos((index * Math.PI) / 8)) / Math.cos((lat * Math.PI) / 180),
    }));
    return countries
      .filter((country) => country !== locate(lat, lon).country)
      .flatMap((country) => probes.find((probe) => locate(probe.lat, probe.lon).country === country) ?? []);
  }

  function cityOf(place: NotablePlace, { lat, lon }: Position): string | null {
    const { country } = locate(lat, lon);
    const holdsPlace = (town: Entry): boolean =>
      town.name === place.town &&
      town.country === country &&
      distanceKm(lat, lon, town.lat, town.lon) <= (town.reachKm ?? 0) + TOWN_MARGIN_KM;
    const [town] = near(place, 1, 50, holdsPlace);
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
    return [
      { ...at(place), usualNames, weight: NOTABLE_WEIGHT, wellKnown: true },
      ...otherSides(place).map(at),
    ];
  }

  return [...airports.map(airportEntry), ...readNotablePlaces().flatMap(notableEntries)];
}
