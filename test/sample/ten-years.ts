import { DAY_MS, HOUR_MS } from '@milestones/core/time/local-time';
import { seededRandom } from '../stand-ins/randomness';
import { AIR_TRIPS } from './air-trips';
import { AT_HOME, homeAirport } from './home';
import { follow, type Moment, type Stop } from './itinerary';
import { ROAD_TRIPS } from './road-trips';

const ERRANDS: Stop[] = [
  ['road', 'Office', 40.0214, -105.2546, 1610],
  ['road', 'Chautauqua', 39.9992, -105.2815, 1730],
  ['road', 'Louisville', 39.9778, -105.1319, 1627],
  ['road', 'Longmont', 40.1672, -105.1019, 1519],
  ['road', 'Denver', 39.7392, -104.9903, 1609],
  ['road', 'Nederland', 39.9614, -105.5108, 2510],
];

const morningOf = (date: string): number => Date.parse(`${date}T08:00:00-07:00`);

/** The life of a traveller from Boulder, from January 2017 until `now`, in order of time. */
export function tenYears(now: number): Moment[] {
  const trips = [
    ...Object.entries(ROAD_TRIPS).map(([date, stops]) =>
      follow([AT_HOME, ...stops, AT_HOME], morningOf(date)),
    ),
    ...Object.entries(AIR_TRIPS).map(([date, stops]) =>
      follow([AT_HOME, homeAirport('road'), ...stops, homeAirport('air'), AT_HOME], morningOf(date)),
    ),
  ];
  const away = (time: number): boolean =>
    trips.some((trip) => time > trip[0].time - DAY_MS && time < trip[trip.length - 1].time + HOUR_MS);

  const random = seededRandom(2017);
  const outings: Moment[][] = [];
  for (let day = morningOf('2017-01-07'); day < now; day += Math.ceil(random() * 13) * DAY_MS) {
    const errand = ERRANDS[Math.floor(random() ** 2 * ERRANDS.length)];
    if (!away(day)) outings.push(follow([AT_HOME, errand], day + random() * 3 * HOUR_MS));
  }
  return [...trips, ...outings]
    .flat()
    .filter(({ time }) => time < now)
    .sort((a, b) => a.time - b.time);
}
