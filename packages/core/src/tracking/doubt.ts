import {
  FLIGHT_KMH,
  TAKEOFF_KMH,
  hadTimeToLand,
  isAtAirport,
  steadyNeighbour,
  type Airports,
} from '../fixes/flights';
import { isImpossibleJump } from '../fixes/spikes';
import { AIRBORNE, SPIKE, hoursBetween, kmhBetween, reportedKmh, type Track } from '../fixes/track';

/** How many fixes it takes for the far side of an impossible jump to be believed. */
const FIXES_TO_CONFIRM = 3;
// No railway gains this much between two fixes of a phone.
const CLIMB_M = 100;
const LEVEL_M_PER_HOUR = 3600;

/**
 * Whether later fixes may yet show a track's last fix to be a spike or part of a flight. The rules need ten minutes
 * to know a flight, and an alert cannot be taken back.
 */
export function isInDoubt(track: Track, verdicts: ArrayLike<number>, airports: Airports): boolean {
  const order = Int32Array.from({ length: verdicts.length }, (_, fix) => fix).filter(
    (fix) => verdicts[fix] !== SPIKE,
  );
  const at = order.length - 1;
  if (at < 0) return false;
  const fix = order[at];
  const reported = reportedKmh(track, fix);
  if (verdicts[fix] === AIRBORNE || reported > FLIGHT_KMH) return true;
  for (let recent = at; recent > Math.max(0, at - FIXES_TO_CONFIRM); recent--) {
    if (isImpossibleJump(track, order[recent - 1], order[recent])) return true;
  }
  if (at === 0) return false;

  const earlier = order[Math.max(0, steadyNeighbour(track, order, at, -1))];
  const measured = Math.max(kmhBetween(track, earlier, fix) || 0, kmhBetween(track, order[at - 1], fix) || 0);
  // Android reports a speed of 0 when it has none, so only a speed above that is believed over the positions.
  const kmh = reported > 0 ? reported : measured;
  if (kmh <= TAKEOFF_KMH) return false;
  if (kmh > FLIGHT_KMH) return !(isAtAirport(track, fix, airports) && hadTimeToLand(track, earlier, fix));
  // A fast train is level, and so it alerts.
  const rise = Math.abs(track.altitudeM[fix] - track.altitudeM[earlier]);
  return !(rise < Math.min(CLIMB_M, LEVEL_M_PER_HOUR * hoursBetween(track, earlier, fix)));
}
