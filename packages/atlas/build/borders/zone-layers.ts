import { mainContinentOf } from '../continents';
import type { Point } from '../geometry';
import type { TimeZones, ZoneNode } from '../sources/time-zones';
import { clipLayers, toGrid, type Cell, type Layer } from './layer';
import { simplifyTile } from './simplify-tile';

/** In grid units, which are 1.2 m tall and up to 2.4 m wide. */
const TOLERANCES = {
  betweenCountries: { nearTowns: 4, elsewhere: 25 },
  betweenZones: { nearTowns: 25, elsewhere: 120 },
  atSea: { nearTowns: 25, elsewhere: 200 },
};

/** Zones overlap where land is disputed or two times are kept. These win, in this order. */
const PREFERRED_ZONES = ['Asia/Tbilisi', 'Asia/Hebron', 'Asia/Kolkata', 'Asia/Thimphu', 'Asia/Shanghai'];

function precedence(zone: string): number {
  const index = PREFERRED_ZONES.indexOf(zone);
  return index < 0 ? PREFERRED_ZONES.length : index;
}

/** The layers that give a tile its time zones, and through them its countries. */
export function zoneLayers(
  zones: TimeZones,
  node: ZoneNode,
  tile: Cell,
  isSettled: (point: Point) => boolean,
): Layer[] {
  const outlines = zones.outlinesIn(node);
  const countries = new Set(outlines.map(({ code }) => zones.countryOf(code)));
  const border = countries.size > 1 ? 'betweenCountries' : outlines.length > 1 ? 'betweenZones' : 'atSea';
  const { nearTowns, elsewhere } = TOLERANCES[border];
  const rings = simplifyTile(
    outlines.map(({ polygons }) => toGrid(polygons)),
    tile,
    (point) => (isSettled(point) ? nearTowns : elsewhere),
  );

  const layers = [
    ...zones.filling(node).map((timeZone) => ({ timeZone, rings: null })),
    ...outlines.map(({ code }, index) => ({ timeZone: code, rings: rings[index] })),
  ]
    .sort((a, b) => precedence(a.timeZone) - precedence(b.timeZone) || (a.timeZone < b.timeZone ? -1 : 1))
    .map(({ timeZone, rings }): Layer => {
      const country = zones.countryOf(timeZone);
      const painted = { country, usState: null, continent: mainContinentOf(country), timeZone };
      return { mosaic: 'zones', rings, paint: (area) => (area.timeZone ? area : painted) };
    });
  return clipLayers(layers, tile);
}
