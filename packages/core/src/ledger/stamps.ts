import type { Stamp } from '@milestones/protocol/stamp';

/** A hybrid logical clock: it follows the wall clock, but never goes back, and never behind a stamp it has seen. */
export interface Stamps {
  next(): Stamp;
  /** Returns this device's earliest stamp with a later time or counter than `stamp`, regardless of the wall clock. */
  createSuccessor(stamp: Stamp): Stamp;
  observe(stamp: Stamp): void;
  latest(): Stamp;
}

export const FIRST_STAMP: Stamp = '0'.repeat(28);

const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');

function incrementStamp(stamp: Stamp, deviceId: string): Stamp {
  const count = parseInt(stamp.slice(12, 16), 16) + 1;
  const time = parseInt(stamp.slice(0, 12), 16) + (count >>> 16);
  return hex(time, 12) + hex(count & 0xffff, 4) + deviceId;
}

export function createStamps(deviceId: string, now: () => number, start: Stamp): Stamps {
  let latest = start;

  function observeStamp(stamp: Stamp): void {
    if (stamp > latest) latest = stamp;
  }

  return {
    next() {
      latest = incrementStamp(latest, deviceId);
      observeStamp(hex(Math.floor(now()), 12) + hex(0, 4) + deviceId);
      return latest;
    },
    createSuccessor(stamp) {
      const successor = incrementStamp(stamp, deviceId);
      observeStamp(successor);
      return successor;
    },
    observe: observeStamp,
    latest: () => latest,
  };
}
