import { isOnEarth, type Position } from './distance';

const MAX_LENGTH = 100;
const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
/** Where links keep a position. A pin comes before the centre of the view. */
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|ll|query|coordinate)=${DECIMAL}(?:,|%2C)(?:\\+|%20)?${DECIMAL}`,
  `(?:^geo:|/@)${DECIMAL},${DECIMAL}`,
  `#map=\\d+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
/** A hemisphere, a sign, degrees, minutes, seconds and a hemisphere again; all but the degrees are optional. */
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER}(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER} ?"?| ?')?| ?°)? ?([NSEW])?$`,
);

interface Angle {
  degrees: number;
  axis: 'lat' | 'lon' | null;
  /** 1 for degrees alone, 2 with minutes, 3 with seconds. */
  parts: number;
}

function readAngle(text: string): Angle | null {
  const found = ANGLE.exec(text.trim());
  if (!found) return null;
  const [, before, sign, degrees, minutes, seconds, after] = found;
  const parts = [degrees, minutes, seconds].filter(Boolean).map((part) => Number(part.replace(',', '.')));
  const wellFormed = parts.slice(0, -1).every(Number.isInteger) && parts.slice(1).every((part) => part < 60);
  const hemisphere = before || after;
  const northOrEast = hemisphere === 'N' || hemisphere === 'E';
  if (!wellFormed || (before && after) || (sign === '-' && northOrEast)) return null;
  const size = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  return {
    degrees: sign === '-' || (hemisphere && !northOrEast) ? 0 - size : size,
    axis: hemisphere ? ('NS'.includes(hemisphere) ? 'lat' : 'lon') : null,
    parts: parts.length,
  };
}

function onEarth(lat: number, lon: number): Position | null {
  return isOnEarth(lat, lon) ? { lat, lon } : null;
}

function readPair(left: string, right: string, lonFirst: boolean): (Position & { alike: boolean }) | null {
  const first = readAngle(left);
  const second = first && readAngle(right);
  if (!first || !second || !first.axis !== !second.axis || (first.axis && first.axis === second.axis))
    return null;
  const [lat, lon] = (first.axis ? first.axis === 'lon' : lonFirst) ? [second, first] : [first, second];
  const position = onEarth(lat.degrees, lon.degrees);
  return position && { ...position, alike: first.parts === second.parts };
}

function tidy(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[″“”]|''|′′|’’/g, '"')
    .replace(/[′’‘´`]/g, "'")
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/DEG(?:REES)?/g, '°')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word[0])
    .replace(/"?\b(?:LAT(?:ITUDE)?|LON(?:G|GITUDE)?|LNG|POINT)\b"? ?[:=.]?|[()[\]{}]|[.,;]\s*$/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** One latitude or longitude, in any spelling that `parseCoordinates` reads. */
export function parseAngle(text: string): number | null {
  return text.length > MAX_LENGTH ? null : (readAngle(tidy(text))?.degrees ?? null);
}

/**
 * Reads a pasted position: decimal degrees with points or commas, degrees with minutes and seconds, or a map link.
 * Latitude comes first unless letters or labels say otherwise. Null for other text, and for text with two readings.
 */
export function parseCoordinates(pasted: string): Position | null {
  if (!/[\d０-９]/.test(pasted)) return null;
  for (const pattern of LINK_PATTERNS) {
    const found = pattern.exec(pasted.trim());
    if (found) return onEarth(Number(found[1]), Number(found[2]));
  }
  const text = tidy(pasted);
  if (text.length > MAX_LENGTH) return null;

  // A comma or a space may part the two angles or lie within one, so every cut is tried.
  const lonFirst = /\b(?:lon|lng).*\blat|\bpoint ?\(/i.test(pasted);
  const marked = /[°NS]/.test(text);
  const readings = new Map<string, Position>();
  for (let cut = 1; cut < text.length; cut += 1) {
    const separated = /[ ,;/|]/.test(text[cut]);
    if (!separated && !/[NSEW]|.[+-]/.test(text.slice(cut - 1, cut + 1))) continue;
    const pair = readPair(text.slice(0, cut), text.slice(separated ? cut + 1 : cut), lonFirst);
    if (pair && (pair.alike || marked))
      readings.set(`${pair.lat} ${pair.lon}`, { lat: pair.lat, lon: pair.lon });
  }
  return readings.size === 1 ? [...readings.values()][0] : null;
}
