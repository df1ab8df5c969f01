/** Finds flights by speed. Positions here are places in `order`, which lists a track's fixes without its spikes. */
import type { Borders } from '@milestones/atlas/atlas';
import { isImpossibleJump } from './spikes';
import { AIRBORNE, hoursBetween, kmAtMost, kmBetween, kmhBetween, reportedKmh, type Track } from './track';

export type Airports = Pick<Borders, 'airportAt'>;

export const FLIGHT_KMH = 400;
/** Nothing on a climb or an approach is slower. */
export const TAKEOFF_KMH = 150;
const FLIGHT_HOURS = 10 / 60;
export const FLIGHT_KM = 100;
const CLIMB_HOURS = 0.5;
/** An aircraft that waits its turn can circle for this long and get nowhere. */
export const HOLDING_HOURS = 1;
// Half the slope of an approach, and more than a fast railway keeps up over such a height.
const SLOPE = { mPerKm: 25, leastM: 250 };
// Over less time, the scatter of two positions can pass for speed.
const STEADY_HOURS = 1 / 60;
const LINGERING_KM = 5;
const ELSEWHERE_KM = 50;
const TURNAROUND_HOURS = 1 / 3;
const CRUISE_KMH = 800;
const FAST_CRUISE_KMH = 1000;
const ABOVE_ANY_AIRPORT_M = 5000;
const ABOVE_ANY_ROAD_M = 6000;
const ROAD_KMH = 30;
export const ABOVE_THE_RUNWAY_M = 120;

interface Run {
  first: number;
  last: number;
}

type Step = 1 | -1;

/** The nearest place in one direction that is far enough in time to measure a speed against, or −1. */
export function steadyNeighbour(track: Track, order: Int32Array, at: number, step: Step): number {
  // By halving, since a logger can record hundreds of fixes a minute.
  let near = at;
  let far = step > 0 ? order.length : -1;
  while ((far - near) * step > 1) {
    const middle = (near + far) >> 1;
    if (hoursBetween(track, order[at], order[middle]) >= STEADY_HOURS) far = middle;
    else near = middle;
  }
  return far < order.length ? far : -1;
}

export function isAtAirport(track: Track, fix: number, airports: Airports): boolean {
  const airport = airports.airportAt(track.lat[fix], track.lon[fix]);
  return airport !== null && !(track.altitudeM[fix] > (airport.elevationM ?? Infinity) + ABOVE_THE_RUNWAY_M);
}

/** Hours between two fixes that flying from one to the other does not account for. */
const spareHours = (track: Track, a: number, b: number, cruiseKmh: number): number =>
  hoursBetween(track, a, b) - kmBetween(track, a, b) / cruiseKmh;

export const hadTimeToLand = (track: Track, from: number, to: number): boolean =>
  spareHours(track, from, to, FAST_CRUISE_KMH) >= TURNAROUND_HOURS;

/** Too near sea level to be in the air. Exactly 0 is what many files write for no altitude. */
export const isLow = ({ altitudeM }: Track, fix: number): boolean =>
  altitudeM[fix] !== 0 && altitudeM[fix] < ABOVE_THE_RUNWAY_M;

/** Speed is taken across ten minutes at a time, so that neither scatter nor rounded times make a train fly. */
function fastRuns(track: Track, order: Int32Array): Run[] {
  const runs: (Run & { km: number })[] = [];
  for (let first = 0, last = 0; first < order.length; first++) {
    while (last < order.length && hoursBetween(track, order[first], order[last]) < FLIGHT_HOURS) last++;
    if (last === order.length) break;
    const needed = FLIGHT_KMH * hoursBetween(track, order[first], order[last]);
    if (kmAtMost(track, order[first], order[last]) <= needed) continue;
    if (kmBetween(track, order[first], order[last]) <= needed) continue;
    let run = runs[runs.length - 1];
    if (!run || first > run.last) runs.push((run = { first, last, km: 0 }));
    run.last = last;
    run.km = Math.max(run.km, kmBetween(track, order[run.first], order[last]));
  }
  return runs.filter(({ km }) => km >= FLIGHT_KM);
}

/** Follows the climb back, or the approach on, from one end of a fast run. */
function groundward(track: Track, order: Int32Array, end: number, step: Step): number {
  const isNear = (at: number): boolean => hoursBetween(track, order[end], order[at]) < CLIMB_HOURS;
  let at = end;
  for (let next = at + step; next >= 0 && next < order.length; at = next, next += step) {
    if (!isNear(at) || isLow(track, order[at])) break;
    const steady = steadyNeighbour(track, order, at, step);
    const measured = kmhBetween(track, order[at], order[steady < 0 ? next : steady]);
    // Through a turn, positions understate the speed.
    if (!(measured > TAKEOFF_KMH || (isNear(next) && reportedKmh(track, order[next]) > TAKEOFF_KMH))) break;
  }
  return at;
}

/** Whether a fix next to a gap is plainly in the air. `step` leads away from the gap. */
function isAloft(track: Track, order: Int32Array, at: number, step: Step): boolean {
  const fix = order[at];
  if (reportedKmh(track, fix) > FLIGHT_KMH) return true;
  if (track.altitudeM[fix] > ABOVE_ANY_ROAD_M && kmhBetween(track, fix, order[at - step]) > ROAD_KMH)
    return true;
  if (reportedKmh(track, fix) > 0 && reportedKmh(track, fix) < TAKEOFF_KMH) return false;
  const foot = order[groundward(track, order, at, step)];
  // Times may be rounded to the minute.
  if (kmBetween(track, fix, foot) > FLIGHT_KMH * (hoursBetween(track, fix, foot) + STEADY_HOURS))
    return !isImpossibleJump(track, fix, foot);
  const height = track.altitudeM[fix] - track.altitudeM[foot];
  return height > Math.max(SLOPE.leastM, SLOPE.mPerKm * kmBetween(track, fix, foot));
}

/**
 * A phone in a cabin sees the sky only now and then, and the wait at the gate pulls its average speed down. So a long
 * gap is a flight too, where the fix on either side of it is in the air.
 */
function unseenRuns(track: Track, order: Int32Array): Run[] {
  const runs: Run[] = [];
  for (let first = 0, last = 1; last < order.length; first++, last++) {
    if (kmAtMost(track, order[first], order[last]) < FLIGHT_KM) continue;
    if (kmBetween(track, order[first], order[last]) < FLIGHT_KM) continue;
    if (isAloft(track, order, first, -1) || isAloft(track, order, last, 1)) runs.push({ first, last });
  }
  return runs;
}

function isLingering(track: Track, order: Int32Array, at: number, step: Step): boolean {
  const other = steadyNeighbour(track, order, at, step);
  if (other < 0) return false;
  const [a, b] = [order[at], order[other]];
  // The last fix of an approach is near the gate too, but well above it.
  const level = !(track.altitudeM[a] - track.altitudeM[b] > ABOVE_THE_RUNWAY_M);
  return level && kmBetween(track, a, b) < LINGERING_KM && kmhBetween(track, a, b) < TAKEOFF_KMH;
}

/** Whether a fix within a flight is its departure, its arrival or a layover. */
function isOnTheGround(track: Track, order: Int32Array, run: Run, at: number, airports: Airports): boolean {
  const fix = order[at];
  if (track.altitudeM[fix] > ABOVE_ANY_AIRPORT_M || reportedKmh(track, fix) > TAKEOFF_KMH) return false;

  if (
    isLingering(track, order, at, -1) ||
    isLingering(track, order, at, 1) ||
    isAtAirport(track, fix, airports)
  ) {
    let [before, after] = [at, at];
    while (before >= run.first && kmBetween(track, fix, order[before]) < ELSEWHERE_KM) before--;
    while (after <= run.last && kmBetween(track, fix, order[after]) < ELSEWHERE_KM) after++;
    if (before < run.first || after > run.last) return true;
    // In mid-flight this could be an airport flown over, or a frozen position: a stop must have taken time.
    const spare =
      spareHours(track, order[before], fix, FAST_CRUISE_KMH) +
      spareHours(track, fix, order[after], FAST_CRUISE_KMH);
    return spare >= TURNAROUND_HOURS;
  }

  // In a sparse track, the fix next to a flight may be at a home or a hotel.
  if (at !== run.first && at !== run.last) return false;
  const inward = order[at === run.first ? at + 1 : at - 1];
  if (isLow(track, fix) && kmBetween(track, fix, inward) >= FLIGHT_KM)
    return !isImpossibleJump(track, fix, inward);
  return spareHours(track, fix, inward, CRUISE_KMH) >= TURNAROUND_HOURS;
}

/** From one end of a flight towards a runway that is reached soon, the fixes that stay above it. */
function circling(track: Track, order: Int32Array, end: number, step: Step, airports: Airports): number[] {
  const between: number[] = [];
  for (let at = end; at >= 0 && at < order.length; at += step) {
    const fix = order[at];
    if (hoursBetween(track, order[end], fix) > HOLDING_HOURS) break;
    if (isAtAirport(track, fix, airports)) {
      const runwayM = airports.airportAt(track.lat[fix], track.lon[fix])?.elevationM ?? track.altitudeM[fix];
      const down = between.findIndex((each) => !(track.altitudeM[each] > runwayM + ABOVE_THE_RUNWAY_M));
      return down < 0 ? between : between.slice(0, down);
    }
    between.push(fix);
  }
  return [];
}

export function markFlights(track: Track, order: Int32Array, airports: Airports, verdicts: Uint8Array): void {
  for (const fast of [...fastRuns(track, order), ...unseenRuns(track, order)]) {
    const run = {
      first: groundward(track, order, fast.first, -1),
      last: groundward(track, order, fast.last, 1),
    };
    for (let at = run.first; at <= run.last; at++) {
      if (!isOnTheGround(track, order, run, at, airports)) verdicts[order[at]] = AIRBORNE;
    }
    for (const step of [-1, 1] as const) {
      const end = step < 0 ? run.first : run.last;
      if (verdicts[order[end]] !== AIRBORNE && hadTimeToLand(track, order[end - step], order[end])) continue;
      for (const fix of circling(track, order, end, step, airports)) verdicts[fix] = AIRBORNE;
    }
  }
}
