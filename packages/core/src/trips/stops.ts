import type { RegionCatalog } from '@milestones/atlas/atlas';
import { distanceKm, type Position } from '@milestones/atlas/distance';
import type { Span } from '../replay/spans';
import { areaOfText } from '../storage/fix-rows';
import { listOf } from '../text/list';
import { extentOf } from './extent';

/** Where some of a trip's days were spent. */
export interface Stop extends Position {
  area: string;
  days: number;
  /** Looked up only for the few that can name the trip. */
  name?: string | null;
}

const SAME_STOP_KM = 40;
const MOST_STOPS = 12;
export const NAMING_STOPS = 2;

/**
 * The span that stands for each day: where the day ended, or on the last day where it began. That leaves out
 * layovers, and the road home. A day trip has its longest span.
 */
function dailySpans(spans: readonly Span[]): Span[] {
  const lastDay = spans[spans.length - 1].localDay;
  const days = new Map<number, Span>();
  for (const span of spans)
    if (span.localDay !== lastDay || !days.has(lastDay)) days.set(span.localDay, span);
  if (days.size > 1) return [...days.values()];
  return [
    spans.reduce((longest, span) =>
      span.lastAt - span.firstAt > longest.lastAt - longest.firstAt ? span : longest,
    ),
  ];
}

const kmApart = (a: Position, b: Position): number => distanceKm(a.lat, a.lon, b.lat, b.lon);

/** The one of some positions that is nearest to their average. */
function mostCentral(positions: readonly Position[]): Position {
  const mean = (axis: keyof Position): number =>
    positions.reduce((sum, each) => sum + each[axis], 0) / positions.length;
  const middle = { lat: mean('lat'), lon: mean('lon') };
  const { lat, lon } = positions.reduce((best, each) =>
    kmApart(each, middle) < kmApart(best, middle) ? each : best,
  );
  return { lat, lon };
}

/** The longest first. */
export function stopsOf(spans: readonly Span[]): Stop[] {
  const stops: { area: string; days: Position[] }[] = [];
  dailySpans(spans).forEach((span, day, { length }) => {
    // A span lies where it was farthest from home. That suits a day on the road, but in a city it is a suburb.
    const extent = extentOf(span);
    const position = day > 0 && day < length - 1 && extent.acrossKm < SAME_STOP_KM ? extent : span;
    const stop = stops.find(
      ({ area, days }) => area === span.area && kmApart(days[0], position) < SAME_STOP_KM,
    );
    if (stop) stop.days.push(position);
    else stops.push({ area: span.area, days: [position] });
  });
  return stops
    .sort((a, b) => b.days.length - a.days.length)
    .slice(0, MOST_STOPS)
    .map(({ area, days }) => ({ ...mostCentral(days), area, days: days.length }));
}

/** Names with their days added up, the most first, without those that had under a quarter of the most. */
function leading(stops: readonly Stop[], nameOf: (stop: Stop) => string | null | undefined): string[] {
  const days = new Map<string, number>();
  for (const stop of stops) {
    const name = nameOf(stop);
    if (name) days.set(name, (days.get(name) ?? 0) + stop.days);
  }
  const ranked = [...days].sort((a, b) => b[1] - a[1]);
  return ranked.filter(([, count]) => count * 4 >= ranked[0][1]).map(([name]) => name);
}

/** "Kyoto and Tokyo"; "Iceland" for a tour that no two places sum up; "Peru and Bolivia" across borders. */
export function nameOfTrip(stops: readonly Stop[], regions: RegionCatalog): string {
  const regionsBy = (level: 'country' | 'us_state'): string[] =>
    leading(stops, ({ area }) => {
      const code = areaOfText(area)[level === 'country' ? 'country' : 'usState'];
      return code && regions.get(level, code).name;
    });
  const countries = regionsBy('country');
  if (countries.length > 1) return listOf(countries, 3);

  const daysOf = (some: readonly Stop[]): number => some.reduce((sum, { days }) => sum + days, 0);
  const named = stops.filter(({ name }) => name);
  if (daysOf(named) * 2 > daysOf(stops)) return listOf(leading(named, ({ name }) => name));
  const states = regionsBy('us_state');
  return listOf(states.length > 0 ? states : countries, 3) || 'At sea';
}
