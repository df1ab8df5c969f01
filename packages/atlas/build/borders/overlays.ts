import { CONTINENT_CUTS, mainContinentOf } from '../continents';
import { ringThrough } from '../geometry';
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

/** The Census outline gives DC only seven corners, and with them Reagan National Airport, which is in Virginia. */
const POTOMAC_SHORE: Outline = {
  code: 'US-VA',
  polygons: [[ringThrough('38.866,-77.05 38.866,-77.038 38.85,-77.031 38.84,-77.034 38.838,-77.05')]],
};

function stateLayer({ code, polygons }: Outline): Layer {
  return {
    rings: toGrid(polygons),
    paint: (area) => (area.country === 'US' && !area.usState ? { ...area, usState: code } : area),
  };
}

/** What is painted over the time zones, in order: corrected countries, US states, second continents. */
export function overlays(states: Outline[]): Layer[] {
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
  const usStates = states.map((state): Layer => ({ ...stateLayer(state), mosaic: 'states' }));
  const continents = CONTINENT_CUTS.map(({ countries, continent, ring }): Layer => ({
    rings: toGrid([[ring]]),
    paint: (area) => (area.country && countries.includes(area.country) ? { ...area, continent } : area),
  }));
  return [...patches, STATES_BY_ZONE, stateLayer(POTOMAC_SHORE), ...usStates, ...continents];
}
