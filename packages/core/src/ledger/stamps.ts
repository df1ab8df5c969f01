import type { Stamp } from '@milestones/protocol/stamp';

/** A hybrid logical clock: it follows the wall clock, but never goes back, and never behind a stamp it has seen. */
export interface Stamps {
  next(): Stamp;
  observe(stamp: Stamp): void;
  latest(): Stamp;
}

export const FIRST_STAMP: Stamp = '0'.repeat(28);

const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');

export function createStamps(deviceId: string, now: () => number, start: Stamp): Stamps {
  let latest = start;
  return {
    next() {
      const count = parseInt(latest.slice(12, 16), 16) + 1;
      const time = parseInt(latest.slice(0, 12), 16) + (count >>> 16);
      const wall = Math.floor(now());
      latest = (wall > time ? hex(wall, 12) + hex(0, 4) : hex(time, 12) + hex(count & 0xffff, 4)) + deviceId;
      return latest;
    },
    observe(stamp) {
      if (stamp > latest) latest = stamp;
    },
    latest: () => latest,
  };
}
