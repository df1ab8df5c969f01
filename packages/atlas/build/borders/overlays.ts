import { CONTINENT_CUTS, mainContinentOf } from '../continents';
import { box } from '../geometry';
import type { Airport } from '../sources/airports';
import type { Outline } from '../sources/outlines';
import { readCountryPatches } from './country-patches';
import { toGrid, type Layer } from './layer';

/** Zones that end at a state's line draw it more finely than the Census outlines do, and through the Great Lakes. */
const ZONE_STATES: Record<string, string> = {
  Phoenix: 'US-AZ',
  Detroit: 'US-MI',
  Menominee: 'US-MI',
  Indiana: 'US-IN',
};

const STATES_BY_ZONE: Layer = {
  rings: null,
  paint(area) {
    const usState = area.country === 'US' && area.timeZone && ZONE_STATES[area.timeZone.split('/')[1]];
    return usState ? { ...area, usState } : area;
  },
};

/** From the middle of a large airport, this far is still its own ground. */
const AIRFIELD_DEGREES = 0.007;

function stateLayer({ code, polygons }: Outline): Layer {
  return {
    rings: toGrid(polygons),
    paint: (area) => (area.country === 'US' && !area.usState ? { ...area, usState: code } : area),
  };
}

/** What is painted over the time zones, in order: corrected countries, US states, second continents. */
export function overlays(states: Outline[], airports: Airport[]): Layer[] {
  const patches = readCountryPatches().map(({ replaces, country, timeZone, polygons }): Layer => ({
    rings: toGrid(polygons),
    paint: (area) =>
      replaces.includes(area.country)
        ? {
            ...area,
            country,
            continent: mainContinentOf(country),
            timeZone: area.timeZone ?? timeZone ?? null,
          }
        : area,
  }));
  // Airports are often built out into a river, where a generalised line cuts them off.
  const airfields = airports.flatMap(({ lat, lon, usState, size }) => {
    const grounds = box(
      lon - AIRFIELD_DEGREES,
      lat - AIRFIELD_DEGREES,
      lon + AIRFIELD_DEGREES,
      lat + AIRFIELD_DEGREES,
    );
    return usState && size === 'large' ? stateLayer({ code: usState, polygons: [[grounds]] }) : [];
  });
  const usStates = states.map((state): Layer => ({ ...stateLayer(state), mosaic: 'states' }));
  const continents = CONTINENT_CUTS.map(({ countries, continent, ring }): Layer => ({
    rings: toGrid([[ring]]),
    paint: (area) => (area.country && countries.includes(area.country) ? { ...area, continent } : area),
  }));
  return [...patches, STATES_BY_ZONE, ...airfields, ...usStates, ...continents];
}
