import type { Position } from '@milestones/atlas/distance';
import { plainText, readNumber } from './numbers';

const SPELLED = /^([NSEW]?) ?(-?)([\d.]+)(?:[°o:d ]+([\d.]+)(?:['′: ]+([\d.]+))?)?[°o'′" ]*([NSEW]?)$/i;

/** Decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere. NaN for anything else. */
export function readDegrees(value: unknown): number {
  const decimal = readNumber(value);
  if (!Number.isNaN(decimal) || typeof value !== 'string' || value.length > 40) return decimal;
  const match = SPELLED.exec(plainText(value).replace(',', '.'));
  if (!match) return NaN;
  const [, before, minus, degrees, minutes = 0, seconds = 0, after] = match;
  if (Number(minutes) >= 60 || Number(seconds) > 60) return NaN;
  const sign = minus || /[SW]/i.test(before + after) ? -1 : 1;
  return sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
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
