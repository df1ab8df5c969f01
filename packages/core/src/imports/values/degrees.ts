import type { Position } from '@milestones/atlas/distance';
import { parseAngle } from '@milestones/atlas/parse-coordinates';
import { readNumber } from './numbers';

/** Decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere. NaN for anything else. */
export function readDegrees(value: unknown): number {
  const decimal = readNumber(value);
  return Number.isNaN(decimal) && typeof value === 'string' ? (parseAngle(value) ?? NaN) : decimal;
}

/** Degrees times ten million. Some Google exports wrote the negative ones as unsigned 32-bit numbers. */
export function readE7(value: unknown): number {
  const scaled = readNumber(value);
  return (scaled > 1_800_000_000 ? scaled - 2 ** 32 : scaled) / 1e7;
}

/** Latitude then longitude in one text: "50.05°, 14.34°" or "geo:50.05,14.34". */
export function readPair(value: unknown): Position {
  if (typeof value !== 'string') return { lat: NaN, lon: NaN };
  const [lat, lon] = value.slice(value.indexOf(':') + 1).split(',', 2);
  return { lat: parseFloat(lat), lon: parseFloat(lon) };
}
