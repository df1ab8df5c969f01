import { continents, type TContinentCode } from 'countries-list';
import type { Area, Borders } from '../src/atlas';
import type { BordersHeader, RegionRow } from '../src/borders-format';
import type { Position } from '../src/distance';
import { foldWords } from '../src/fold';
import { countryName, isTerritory } from './countries';
import { readDivisionNames, type Town } from './sources/towns';

const MCMURDO_STATION = { lat: -77.846, lon: 166.676 };
/** For regions without a town: Bouvet Island, Heard Island, Wake Island and Diego Garcia. */
const OUTPOSTS: Position[] = [
  { lat: -54.42, lon: 3.36 },
  { lat: -53.1, lon: 73.52 },
  { lat: 19.282, lon: 166.636 },
  { lat: -7.313, lon: 72.411 },
];

/** Every region that the borders can answer with, and a point in each. */
export function listRegions(
  areas: Area[],
  locate: Borders['locate'],
  towns: Town[],
): BordersHeader['regions'] {
  const largestFirst = towns
    .filter((town) => locate(town.lat, town.lon).country === town.country)
    .sort((a, b) => b.population - a.population);
  const seats = (feature: string): Town[] => largestFirst.filter((town) => town.feature === feature);
  const preferred = [MCMURDO_STATION, ...seats('PPLC'), ...seats('PPLA'), ...largestFirst, ...OUTPOSTS];

  function list(
    field: keyof Area,
    nameOf: (code: string) => string,
    isApart: (code: string) => boolean,
  ): RegionRow[] {
    const points = new Map<string | null, Position>();
    for (const point of preferred) {
      const code = locate(point.lat, point.lon)[field];
      if (!points.has(code)) points.set(code, point);
    }
    const sortKey = (code: string): string => foldWords(nameOf(code)).join(' ');
    return [...new Set(areas.flatMap((area) => area[field] ?? []))]
      .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))
      .map((code) => {
        const point = points.get(code);
        if (!point) throw new Error(`No town or outpost lies in ${code}.`);
        return [code, nameOf(code), isApart(code), point.lat, point.lon];
      });
  }

  const divisions = readDivisionNames();
  return {
    us_state: list(
      'usState',
      (code) => divisions.get(code.replace('-', '.')) ?? code,
      (code) => code === 'US-DC',
    ),
    country: list('country', countryName, isTerritory),
    continent: list(
      'continent',
      (code) => continents[code as TContinentCode],
      () => false,
    ),
  };
}
