import type { Source } from '@milestones/protocol/fix';
import { DAY_MS, HOUR_MS, utcDay } from '../time/local-time';
import { FLIGHT_KM, TAKEOFF_KMH, markFlights, type Airports } from './flights';
import { markSpikes } from './spikes';
import { AIRBORNE, GROUNDED, hoursBetween, kmBetween, reportedKmh, type Track } from './track';

export const ABOVE_ANY_SUMMIT_M = 8900;

/** A verdict depends only on the track within the fix's UTC day, this long either side, and this many fixes more. */
export const CONTEXT = { ms: HOUR_MS, fixes: 20 } as const;

export const answersToSpeedRules = (source: Source): boolean => source === 'tracked' || source === 'file';

/** The verdict that needs no other fix, which is all there is for a photo or a place added by hand. */
export const vetAlone = (altitudeM: number | null, flight: boolean): number =>
  flight || (altitudeM !== null && altitudeM > ABOVE_ANY_SUMMIT_M) ? AIRBORNE : GROUNDED;

/**
 * Whether nothing in a track is as fast as a take-off, or as long as a flight. Every rule starts from such a leg, so
 * a change with a calm `CONTEXT` around it alters no verdict beyond.
 */
export function isCalm(track: Track): boolean {
  for (let fix = 1; fix < track.takenAt.length; fix++) {
    const km = kmBetween(track, fix - 1, fix);
    if (km >= FLIGHT_KM || km > TAKEOFF_KMH * hoursBetween(track, fix - 1, fix)) return false;
    if (reportedKmh(track, fix) > TAKEOFF_KMH) return false;
  }
  return true;
}

function vetStretch(track: Track, from: number, to: number, airports: Airports): Uint8Array {
  const cut = (column: ArrayLike<number>): Float64Array => {
    const part = new Float64Array(to - from);
    for (let fix = from; fix < to; fix++) part[fix - from] = column[fix];
    return part;
  };
  const stretch = {
    takenAt: cut(track.takenAt),
    lat: cut(track.lat),
    lon: cut(track.lon),
    altitudeM: cut(track.altitudeM),
    speedMps: cut(track.speedMps),
    flight: cut(track.flight),
  };
  const verdicts = new Uint8Array(to - from);
  const order = markSpikes(stretch, verdicts);
  for (const fix of order) verdicts[fix] = vetAlone(stretch.altitudeM[fix], stretch.flight[fix] === 1);
  markFlights(stretch, order, airports, verdicts);
  return verdicts;
}

/**
 * GROUNDED, SPIKE or AIRBORNE for each fix. It judges one UTC day at a time within `CONTEXT`, so that judging a
 * part of a track again always agrees with judging all of it. Only the fixes from `start` up to `stop` get a verdict.
 */
export function vetTrack(
  track: Track,
  airports: Airports,
  start = 0,
  stop = track.takenAt.length,
): Uint8Array {
  const { takenAt } = track;
  const verdicts = new Uint8Array(takenAt.length);
  const firstAtOrAfter = (time: number, from: number): number => {
    let fix = from;
    while (fix < takenAt.length && takenAt[fix] < time) fix++;
    return fix;
  };
  for (let first = start, lead = 0; first < stop;) {
    const midnight = utcDay(takenAt[first]) * DAY_MS;
    const end = firstAtOrAfter(midnight + DAY_MS, first + 1);
    lead = firstAtOrAfter(midnight - CONTEXT.ms, lead);
    const from = Math.max(0, lead - CONTEXT.fixes);
    const to = Math.min(takenAt.length, firstAtOrAfter(midnight + DAY_MS + CONTEXT.ms, end) + CONTEXT.fixes);
    verdicts.set(vetStretch(track, from, to, airports).subarray(first - from, end - from), first);
    first = end;
  }
  return verdicts.subarray(start, stop);
}
