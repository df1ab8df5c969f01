import { distanceKm } from '@milestones/atlas/distance';
import { DAY_MS, HOUR_MS } from '@milestones/core/time/local-time';
import { geoInterpolate } from 'd3-geo';
import { seededRandom } from '../stand-ins/randomness';

const WAYS = {
  air: { kmPerHour: 800, kmPerFix: 250 },
  rail: { kmPerHour: 160, kmPerFix: 60 },
  road: { kmPerHour: 85, kmPerFix: 45 },
  sea: { kmPerHour: 30, kmPerFix: 60 },
  foot: { kmPerHour: 1.5, kmPerFix: 1.5 },
};
const CRUISING_ALTITUDE_M = 11_000;
const SHORT_STOP_MS = 1.5 * HOUR_MS;

/** A place, how it is reached from the one before, and the nights spent there. */
export type Stop = [
  way: keyof typeof WAYS,
  name: string,
  lat: number,
  lon: number,
  altitudeM: number,
  nights?: number,
];

export interface Moment {
  lat: number;
  lon: number;
  altitudeM: number;
  time: number;
  /** Set where the traveller reaches a stop. */
  arrival?: Stop;
}

/** What a phone would record along the stops, setting out from the first at `departure`. */
export function follow(stops: readonly Stop[], departure: number): Moment[] {
  const random = seededRandom(stops.length);
  const moments: Moment[] = [];
  let time = departure;

  function note(lat: number, lon: number, altitudeM: number, arrival?: Stop): void {
    moments.push({
      lat,
      lon,
      altitudeM: Math.round(altitudeM),
      time: Math.round(time / 1000) * 1000,
      arrival,
    });
  }

  function travel([, , fromLat, fromLon, fromAltitudeM]: Stop, to: Stop): void {
    const [way, , lat, lon, altitudeM] = to;
    const km = distanceKm(fromLat, fromLon, lat, lon);
    const steps = Math.max(way === 'air' ? 4 : 1, Math.round(km / WAYS[way].kmPerFix));
    const along = geoInterpolate([fromLon, fromLat], [lon, lat]);
    for (let step = 1; step <= steps; step++) {
      time += (km / steps / WAYS[way].kmPerHour) * HOUR_MS;
      const [stepLon, stepLat] = along(step / steps);
      const groundM = fromAltitudeM + ((altitudeM - fromAltitudeM) * step) / steps;
      if (step < steps) note(stepLat, stepLon, way === 'air' ? CRUISING_ALTITUDE_M : groundM);
    }
    note(lat, lon, altitudeM, to);
  }

  function stay([, , lat, lon, altitudeM, nights = 0]: Stop): void {
    const aheadBySunMs = (lon / 15) * HOUR_MS;
    const midnight = Math.floor((time + aheadBySunMs) / DAY_MS) * DAY_MS - aheadBySunMs;
    for (let day = 1; day < nights; day++) {
      for (const hour of [10, 16]) {
        time = midnight + day * DAY_MS + (hour + 2 * random()) * HOUR_MS;
        note(lat + (random() - 0.5) / 100, lon + (random() - 0.5) / 100, altitudeM);
      }
    }
    time = nights > 0 ? midnight + nights * DAY_MS + (7 + random()) * HOUR_MS : time + SHORT_STOP_MS;
    note(lat, lon, altitudeM);
  }

  const [, , lat, lon, altitudeM] = stops[0];
  note(lat, lon, altitudeM);
  for (let index = 1; index < stops.length; index++) {
    travel(stops[index - 1], stops[index]);
    stay(stops[index]);
  }
  return moments;
}
