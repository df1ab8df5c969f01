/**
 * Ids are version 8 UUIDs derived from what they are about, so that devices agree without talking.
 * They are a stored format: changing how one is made would double every fix on the next import.
 */
import type { RegionLevel } from '@milestones/atlas/atlas';
import { LIMITS } from '@milestones/protocol/limits';
import type { Stamp } from '@milestones/protocol/stamp';
import { ALL_KINDS, KINDS, type Kind } from './records/kinds';

export const SETTINGS_ID = '00000000-0000-8000-8000-000000000000';

const LEVELS: readonly RegionLevel[] = ['us_state', 'country', 'continent'];
const BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

// An id joined from pieces would be a tree of strings, to be flattened at its first use and then collected.
const characters = Array.from(SETTINGS_ID, (character) => character.charCodeAt(0));
const HEX_DIGITS = Array.from('0123456789abcdef', (digit) => digit.charCodeAt(0));

/** Puts the low digits of a value from one place to another, both included. */
function writeHex(value: number, first: number, last: number): void {
  for (let at = last, rest = value; at >= first; at--, rest >>>= 4) characters[at] = HEX_DIGITS[rest & 15];
}

/**
 * The second since 1900, then the position to about a metre, then a zero byte. Ids sort by time, which keeps
 * inserts at the end of an index. An id is as private as the fix itself: keep it out of logs and URLs sent out.
 */
export function fixId(takenAt: number, lat: number, lon: number): string {
  const second = Math.floor((takenAt - LIMITS.earliestTime) / 1000);
  const north = Math.round((lat + 90) * 1e5);
  const east = Math.round((lon + 180) * 1e5);
  writeHex(Math.floor(second / 256), 0, 7);
  writeHex(second % 256, 9, 10);
  writeHex(north >>> 24, 11, 12);
  writeHex(north >>> 12, 15, 17);
  writeHex(north, 20, 22);
  writeHex(east, 24, 31);
  return String.fromCharCode.apply(null, characters);
}

export const eventId = (fix: string, kind: Kind): string => fix.slice(0, -2) + BYTES[KINDS[kind].code];

/** Null for text that is no event's id, as a link may hold. */
export function parseEventId(id: string): { fixId: string; kind: Kind } | null {
  const kind = ALL_KINDS.find((candidate) => id.endsWith(BYTES[KINDS[candidate].code]));
  return kind ? { fixId: `${id.slice(0, -2)}00`, kind } : null;
}

export function visitId(level: RegionLevel, code: string): string {
  const letters = Array.from(code, (letter) => BYTES[letter.charCodeAt(0)]).join('');
  return `00000000-0000-8000-800${LEVELS.indexOf(level) + 1}-${letters.padStart(12, '0')}`;
}

export const tripId = (startedAt: number): string => fixId(startedAt, -90, -180);

/** For a mark that is written once: its stamp is unique across devices. */
export const createIdFromStamp = (stamp: Stamp): string =>
  stamp.replace(/^(.{8})(.{4})(.{3})(.)(.{12})$/, '$1-$2-8$3-800$4-$5');
