import type { WallTime } from '../ports/notifications';
import { MINUTE_MS } from './local-time';
import { zoneOffsetMin } from './zones';

/** When the clocks of a zone show a time. */
export function instantOf({ year, month, day, hour }: WallTime, timeZone: string): number {
  const wallTime = Date.UTC(year, month - 1, day, hour);
  const guess = wallTime - zoneOffsetMin(timeZone, wallTime) * MINUTE_MS;
  return wallTime - zoneOffsetMin(timeZone, guess) * MINUTE_MS;
}
