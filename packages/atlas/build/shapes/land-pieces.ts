import isoCountries from 'i18n-iso-countries';
import type { Area, Borders } from '../../src/atlas';
import { CONTINENT_CUTS, mainContinentOf } from '../continents';
import { box, extent, type Polygon } from '../geometry';
import { readDrawnCountries } from '../sources/outlines';
import { cut, flatten } from '../cut';

/** Land of one country on one continent. */
export interface LandPiece {
  country: string;
  continent: string;
  polygon: Polygon;
}

const SAMPLE_LINES = 9;
/** Natural Earth draws most of Western Sahara inside Morocco. */
const WESTERN_SAHARA = box(-18, 20, -8, 27.6614);

/** Areas at points inside a polygon: the middle of every stretch that a few parallels run through it. */
function sample(polygon: Polygon, locate: Borders['locate']): { area: Area; width: number }[] {
  const [south, north] = extent(polygon[0], 1);
  return Array.from({ length: SAMPLE_LINES }).flatMap((_, line) => {
    const lat = south + ((north - south) * (line + 0.5)) / SAMPLE_LINES;
    const crossings: number[] = [];
    for (const ring of polygon) {
      for (let i = 1; i < ring.length; i += 1) {
        const [from, to] = [ring[i - 1], ring[i]];
        if (from[1] > lat !== to[1] > lat)
          crossings.push(from[0] + ((to[0] - from[0]) * (lat - from[1])) / (to[1] - from[1]));
      }
    }
    crossings.sort((a, b) => a - b);
    return crossings.flatMap((east, i) =>
      i % 2 ? { area: locate(lat, (crossings[i - 1] + east) / 2), width: east - crossings[i - 1] } : [],
    );
  });
}

/** The drawn country stands if the borders find any of it there: a microstate is drawn larger than it is. */
function countryOf(
  polygon: Polygon,
  drawnAs: string | undefined,
  locate: Borders['locate'],
): string | undefined {
  const widths = new Map<string, number>();
  for (const { area, width } of sample(polygon, locate)) {
    if (area.country) widths.set(area.country, (widths.get(area.country) ?? 0) + width);
  }
  if (drawnAs && widths.has(drawnAs)) return drawnAs;
  return [...widths].sort((a, b) => b[1] - a[1])[0]?.[0] ?? drawnAs;
}

function splitByContinent(country: string, polygon: Polygon): LandPiece[] {
  const pieces = (continent: string, polygons: Polygon[]): LandPiece[] =>
    polygons.map((part) => ({ country, continent, polygon: part }));
  const line = CONTINENT_CUTS.find(({ countries }) => countries.includes(country));
  const beyond = line ? cut(polygon, line.ring, 'inside') : [];
  if (!line || !beyond.length) return pieces(mainContinentOf(country), [polygon]);
  return [
    ...pieces(line.continent, beyond),
    ...pieces(mainContinentOf(country), cut(polygon, line.ring, 'outside')),
  ];
}

/** Natural Earth's land, with every island and exclave given to the country that the borders put it in. */
export function landPieces(locate: Borders['locate']): LandPiece[] {
  return readDrawnCountries().flatMap(({ code, polygons }) => {
    const drawnAs = isoCountries.numericToAlpha2(code);
    const parts = polygons
      .flatMap(flatten)
      .flatMap((part) =>
        drawnAs === 'MA'
          ? [...cut(part, WESTERN_SAHARA, 'inside'), ...cut(part, WESTERN_SAHARA, 'outside')]
          : [part],
      );
    return parts.flatMap((part) => {
      const country = drawnAs && parts.length === 1 ? drawnAs : countryOf(part, drawnAs, locate);
      return country ? splitByContinent(country, part) : [];
    });
  });
}
