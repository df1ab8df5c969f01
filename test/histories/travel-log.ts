import type { Position } from '@milestones/atlas/distance';
import { HOUR_MS } from '@milestones/core/time/local-time';
import { seededRandom } from '../stand-ins/randomness';
import { along, at, flight, type TimedReading } from './legs';

/** Basel, where three countries meet, then Denver, Helsinki, Tokyo, Singapore, Cape Town, Lima and Washington. */
export const AIRPORTS: readonly Position[] = [
  { lat: 47.59, lon: 7.529 },
  { lat: 39.856, lon: -104.674 },
  { lat: 60.317, lon: 24.963 },
  { lat: 35.765, lon: 140.386 },
  { lat: 1.359, lon: 103.989 },
  { lat: -33.969, lon: 18.597 },
  { lat: -12.022, lon: -77.114 },
  { lat: 38.852, lon: -77.038 },
];

interface LogOptions {
  points: number;
  seed: number;
  everyMs: number;
  /** The share of outings that are a flight. */
  flying: number;
}

/** What a phone that logs round the clock records from 2007 on: stays with their scatter, drives and flights. */
export function* travelLog({ points, seed, everyMs, flying }: LogOptions): Generator<TimedReading> {
  const random = seededRandom(seed);
  const near = ({ lat, lon }: Position, degrees: number): Position => ({
    lat: lat + (random() - 0.5) * degrees,
    lon: lon + (random() - 0.5) * degrees,
  });
  let time = Date.UTC(2007, 0, 1);

  function* legs(): Generator<TimedReading[]> {
    for (let airport = AIRPORTS[0], place = airport; ;) {
      const length = Math.ceil(((1 + random() * 12) * HOUR_MS) / everyMs);
      yield Array.from({ length }, (_, step) =>
        at(near(place, 0.0005), time + (step + 1) * everyMs, {
          altitudeM: 20 + random() * 20,
          accuracyM: 5 + (step % 60),
        }),
      );
      const flies = random() < flying;
      const next = near(airport, flies ? 0.002 : 3 * random() ** 6 + 0.2);
      const climb = random() * 30;
      yield along(place, next, time, everyMs, (km) => ({ kmh: 50, altitudeM: 30 + km * climb }));
      yield [at((place = next), time + everyMs)];
      if (!flies) continue;
      airport =
        airport === AIRPORTS[0] ? AIRPORTS[1 + Math.floor(random() * (AIRPORTS.length - 1))] : AIRPORTS[0];
      yield flight(place, airport, time + HOUR_MS, everyMs);
      place = airport;
    }
  }

  let made = 0;
  for (const leg of legs()) {
    for (const reading of leg) {
      if (made++ === points) return;
      time = reading.time;
      yield reading;
    }
  }
}
