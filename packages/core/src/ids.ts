/**
 * Ids are version 8 UUIDs derived from what they are about, so that devices agree without talking.
 * They are a stored format: changing how one is made would double every fix on the next import.
 */
import type { RegionLevel } from '@milestones/atlas/atlas';
import { LIMITS } from '@milestones/protocol/limits';
import { ALL_KINDS, KINDS, type Kind } from './records/kinds';

export const SETTINGS_ID = '00000000-0000-8000-8000-000000000000';

const LEVELS: readonly RegionLevel[] = ['us_state', 'country', 'continent'];
const BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

const hex16 = (value: number): string => BYTES[(value >>> 8) & 255] + BYTES[value & 255];

/**
 * The second since 1900, then the position to about a metre, then a zero byte. Ids sort by time, which keeps
 * inserts at the end of an index. An id is as private as the fix itself: keep it out of logs and URLs sent out.
 */
export function fixId(takenAt: number, lat: number, lon: number): string {
  const second = Math.floor((takenAt - LIMITS.earliestTime) / 1000);
  const high = Math.floor(second / 256);
  const north = Math.round((lat + 90) * 1e5);
  const east = Math.round((lon + 180) * 1e5);
  return (
    `${hex16(high >>> 16)}${hex16(high)}-${BYTES[second % 256]}${BYTES[north >>> 24]}-` +
    `${hex16(0x8000 | ((north >>> 12) & 0xfff))}-${hex16(0x8000 | (north & 0xfff))}-` +
    `${hex16(east >>> 16)}${hex16(east)}0000`
  );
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
