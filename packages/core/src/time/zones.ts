import type { Borders } from '@milestones/atlas/atlas';
import type { Clock } from '../ports/clock';
import { DAY_MS, MINUTE_MS, localDate, type LocalDate, type LocalTime } from './local-time';

// Asking Intl costs microseconds in Node and far more on Hermes, so offsets are kept per zone for each step of
// time. No zone changes its clocks twice within the long step, or off a quarter of an hour.
const LONG_STEP_MS = 6 * DAY_MS;
const SHORT_STEP_MS = 15 * MINUTE_MS;

const zones = new Map<string, (time: number) => number>();

function offsetsOf(timeZone: string): (time: number) => number {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const known = new Map<number, number>();
  return (time) => {
    const step = time / SHORT_STEP_MS;
    let offset = known.get(step);
    if (offset === undefined) {
      const [month, day, year, hour, minute] = format.format(time).split(/\D+/).map(Number);
      offset = (Date.UTC(year, month - 1, day, hour % 24, minute) - time) / MINUTE_MS;
      known.set(step, offset);
    }
    return offset;
  };
}

/** Minutes by which a zone's clocks are ahead of UTC at an instant. Throws on a zone that the system lacks. */
export function zoneOffsetMin(timeZone: string, time: number): number {
  let offsetAt = zones.get(timeZone);
  if (!offsetAt) zones.set(timeZone, (offsetAt = offsetsOf(timeZone)));
  const start = Math.floor(time / LONG_STEP_MS) * LONG_STEP_MS;
  const offset = offsetAt(start);
  return offset === offsetAt(start + LONG_STEP_MS)
    ? offset
    : offsetAt(Math.floor(time / SHORT_STEP_MS) * SHORT_STEP_MS);
}

const unknownZones = new Set<string>();

/** The offset of the clocks in a zone of the atlas. At sea it is ship's time, by longitude. */
export function offsetInZone(timeZone: string | null, lon: number, time: number): number {
  if (timeZone !== null && !unknownZones.has(timeZone)) {
    try {
      return zoneOffsetMin(timeZone, time);
    } catch {
      // The atlas can name a zone that is newer than the phone's system.
      unknownZones.add(timeZone);
    }
  }
  return Math.round(lon / 15) * 60 + 0;
}

/** When clocks with these offsets show `wallTime`, which is written as if it were UTC. */
export function whenClocksShow(wallTime: number, offsetAt: (time: number) => number): LocalTime {
  const utcOffsetMin = offsetAt(wallTime - offsetAt(wallTime) * MINUTE_MS);
  return { takenAt: wallTime - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}

/** Reads a time with no zone as local time at a place. */
export function fromWallTime(borders: Borders, lat: number, lon: number, wallTime: number): LocalTime {
  const { timeZone } = borders.locate(lat, lon);
  return whenClocksShow(wallTime, (time) => offsetInZone(timeZone, lon, time));
}

/** The date on the device's own calendar. */
export function today(clock: Clock): LocalDate {
  const takenAt = clock.now();
  return localDate({ takenAt, utcOffsetMin: zoneOffsetMin(clock.timeZone(), takenAt) });
}
