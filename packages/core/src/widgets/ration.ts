/**
 * iOS redraws a widget from the background about 40 to 70 times a day and then stops, and a road trip beats a record
 * at every fix. So redraws are paid for from a purse that holds 16 and gains one an hour: at most 40 in any day.
 */
import { HOUR_MS, MINUTE_MS } from '../time/local-time';

export interface Purse {
  redraws: number;
  countedAt: number;
}

const CAPACITY = 16;
/** Never spent on the move, so that the widgets can catch up at each stop, which is when people look. */
const KEPT_FOR_STOPS = 6;
const STOP_MS = 5 * MINUTE_MS;

export const FULL_PURSE: Purse = { redraws: CAPACITY, countedAt: 0 };

// A clock that was set back earns by the same distance, or the purse would wait for the old time to return.
const balance = ({ redraws, countedAt }: Purse, now: number): number =>
  Math.min(CAPACITY, redraws + Math.abs(now - countedAt) / HOUR_MS);

export const spend = (purse: Purse, now: number): Purse => ({
  redraws: balance(purse, now) - 1,
  countedAt: now,
});

/** How long a redraw has to wait, if nothing changes meanwhile. */
export function waitMs(purse: Purse, now: number, changedAt: number): number {
  const untilItHolds = (redraws: number): number => (redraws - balance(purse, now)) * HOUR_MS;
  const atAStop = Math.max(untilItHolds(1), Math.min(STOP_MS, changedAt + STOP_MS - now));
  return Math.max(0, Math.round(Math.min(untilItHolds(KEPT_FOR_STOPS + 1), atAStop)));
}
