import {
  ABOVE_THE_RUNWAY_M,
  FLIGHT_KMH,
  HOLDING_HOURS,
  TAKEOFF_KMH,
  hadTimeToLand,
  isAtAirport,
  isLow,
  steadyNeighbour,
  type Airports,
} from '../fixes/flights';
import { isImpossibleJump, isStrayJump } from '../fixes/spikes';
import { AIRBORNE, SPIKE, hoursBetween, kmhBetween, reportedKmh, type Track } from '../fixes/track';

/** How many fixes it takes for the far side of an impossible jump to be believed. */
const FIXES_TO_CONFIRM = 3;
// No railway gains this much between two fixes of a phone.
const CLIMB_M = 100;
const LEVEL_M_PER_HOUR = 3600;

/** Whether the track was lately in the air, with nothing since to show a landing. */
function mayBeCircling(
  track: Track,
  order: Int32Array,
  verdicts: ArrayLike<number>,
  airports: Airports,
): boolean {
  const last = order.length - 1;
  let aloft = last;
  while (aloft >= 0 && verdicts[order[aloft]] !== AIRBORNE) aloft--;
  if (aloft < 0 || hoursBetween(track, order[aloft], order[last]) > HOLDING_HOURS) return false;
  for (let at = aloft + 1; at <= last; at++) {
    const kmh = reportedKmh(track, order[at]);
    if (kmh > TAKEOFF_KMH) continue;
    if (kmh > 0 || isAtAirport(track, order[at], airports) || isLow(track, order[at])) return false;
  }
  return true;
}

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
  if (reported > FLIGHT_KMH || mayBeCircling(track, order, verdicts, airports)) return true;
  for (let recent = at; recent > Math.max(0, at - FIXES_TO_CONFIRM); recent--) {
    if (isImpossibleJump(track, order[recent - 1], order[recent])) return true;
  }
  if (at === 0) return false;
  if (isStrayJump(track, order[at - 1], fix)) return true;

  const earlier = order[Math.max(0, steadyNeighbour(track, order, at, -1))];
  const measured = Math.max(kmhBetween(track, earlier, fix) || 0, kmhBetween(track, order[at - 1], fix) || 0);
  // Android reports a speed of 0 when it has none, so only a speed above that is believed over the positions.
  const kmh = reported > 0 ? reported : measured;
  const rise = track.altitudeM[fix] - track.altitudeM[earlier];
  // After a long wait at the gate, the first fix from the air looks slow.
  if (kmh <= TAKEOFF_KMH)
    return !(reported > 0) && rise > ABOVE_THE_RUNWAY_M && isAtAirport(track, earlier, airports);
  if (kmh > FLIGHT_KMH) {
    return !(hadTimeToLand(track, earlier, fix) && (isLow(track, fix) || isAtAirport(track, fix, airports)));
  }
  // A fast train is level, and so it alerts.
  return !(Math.abs(rise) < Math.min(CLIMB_M, LEVEL_M_PER_HOUR * hoursBetween(track, earlier, fix)));
}
