/** Checks on what the user types for a fix, whether adding or correcting one. */
import type { Borders } from '@milestones/atlas/atlas';
import type { Position } from '@milestones/atlas/distance';
import { LIMITS } from '@milestones/protocol/limits';
import { InputError } from '../input-error';
import type { Clock } from '../ports/clock';
import type { Format } from '../text/format';
import {
  DAY_MS,
  HOUR_MS,
  dateOfDay,
  dayOfDate,
  localDay,
  type LocalDate,
  type LocalTime,
} from '../time/local-time';
import { fromWallTime, offsetInZone, today } from '../time/zones';
import { ABOVE_ANY_SUMMIT_M } from './vet';

export function checkedAltitude(
  altitudeM: number | null,
  countFlights: boolean,
  format: Format,
): number | null {
  if (altitudeM === null) return null;
  const highest = countFlights ? LIMITS.highestAltitudeM : ABOVE_ANY_SUMMIT_M;
  if (altitudeM >= LIMITS.lowestAltitudeM && altitudeM <= highest)
    return Math.round(altitudeM * 100) / 100 + 0;
  const range = `Enter an altitude between ${format.altitude(LIMITS.lowestAltitudeM)} and ${format.altitude(highest)}`;
  const flights = !countFlights && altitudeM > highest ? ', or turn on “Count flights” in Settings' : '';
  throw new InputError(`${range}${flights}.`, 'altitudeM');
}

/**
 * The instant for a date at a place. It keeps `timeOfDayMs` where there is one to keep. Otherwise it is now if the
 * date is today at that place, and else its noon.
 */
export function timeOnDate(
  { lat, lon, date, timeOfDayMs }: Position & { date: LocalDate; timeOfDayMs?: number },
  borders: Borders,
  clock: Clock,
): LocalTime {
  const day = dayOfDate(date);
  if (!(day * DAY_MS > LIMITS.earliestTime) || dateOfDay(day) !== date) {
    throw new InputError('Enter a real date after 1900.', 'date');
  }
  const takenAt = clock.now();
  const now = { takenAt, utcOffsetMin: offsetInZone(borders.locate(lat, lon).timeZone, lon, takenAt) };
  const todayThere = localDay(takenAt, now.utcOffsetMin);
  if (day > Math.max(todayThere, dayOfDate(today(clock)))) {
    throw new InputError('Enter a date that is not in the future.', 'date');
  }
  // The user's today may not have begun there yet, and its first moment is then the nearest to now.
  if (day > todayThere) return fromWallTime(borders, lat, lon, day * DAY_MS);
  const then = fromWallTime(borders, lat, lon, day * DAY_MS + (timeOfDayMs ?? 12 * HOUR_MS));
  return day === todayThere && (timeOfDayMs === undefined || then.takenAt > takenAt) ? now : then;
}
