import { distanceKm, type Position } from '@milestones/atlas/distance';
import type { Reading } from '@milestones/core/fixes/reading';
import { HOUR_MS, MINUTE_MS } from '@milestones/core/time/local-time';
import { geoInterpolate } from 'd3-geo';

export type TimedReading = Reading & { time: number };

interface Pace {
  kmh: number;
  altitudeM: number;
}

/** A good tracked reading. */
export const at = (
  { lat, lon }: Position,
  time: number | string,
  more: Partial<Reading> = {},
): TimedReading => ({
  altitudeM: 30,
  accuracyM: 20,
  verticalAccuracyM: 10,
  ...more,
  lat,
  lon,
  time: new Date(time).getTime(),
});

/** Readings along the great circle, without its two ends. `pace` is given the kilometres to the nearer end. */
export function along(
  from: Position,
  to: Position,
  start: number,
  everyMs: number,
  pace: (km: number) => Pace,
): TimedReading[] {
  const length = distanceKm(from.lat, from.lon, to.lat, to.lon);
  const pointAt = geoInterpolate([from.lon, from.lat], [to.lon, to.lat]);
  const readings: TimedReading[] = [];
  for (let km = 0, elapsed = 0; km < length; elapsed += 1000) {
    const { kmh, altitudeM } = pace(Math.min(km, length - km));
    if (elapsed > 0 && elapsed % everyMs === 0) {
      const [lon, lat] = pointAt(km / length);
      readings.push(at({ lat, lon }, start + elapsed, { altitudeM, speedMps: kmh / 3.6 }));
    }
    km += (kmh * 1000) / HOUR_MS;
  }
  return readings;
}

/** An airliner's climb, cruise and approach, and then one reading at the gate. */
export function flight(from: Position, to: Position, start: number, everyMs: number): TimedReading[] {
  const air = along(from, to, start, everyMs, (km) => ({
    kmh: Math.min(900, 260 + km * 5),
    altitudeM: Math.min(11_000, 30 + km * 70),
  }));
  return [...air, at(to, air[air.length - 1].time + everyMs + 10 * MINUTE_MS)];
}
