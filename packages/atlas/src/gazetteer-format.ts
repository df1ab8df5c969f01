/** What the build and the lookups agree on. The tables are in build/gazetteer/schema.ts. */
import type { PlaceKind } from './atlas';

/** A kind is stored as its index here. */
export const PLACE_KINDS: readonly PlaceKind[] = [
  'town',
  'airport',
  'country',
  'us_state',
  'landmark',
  'park',
  'summit',
  'pass',
  'cape',
  'extreme',
];

export const UNITS_PER_DEGREE = 1e5;
/** Towns of this size have an index of their own, for wide views. */
export const LARGE_TOWN = 50_000;
/** No place names a point farther away than this. */
export const RANGE_KM = 40;
/** Leads the key of an airport code. No folded text holds it, so half a code matches nothing. */
export const CODE_MARK = '#';
/** Sorts after every character of a key. */
export const LAST_CHARACTER = '\u{10FFFF}';

/**
 * A place's id is its position: a band of latitude, then steps eastward. The table is thereby its own spatial
 * index, which matters because the phone's SQLite has no R*Tree.
 */
export const IDS_PER_BAND = 1_500_000;
/** How far past its own step a place may be put, when neighbours have taken the ids before. */
export const ID_SLACK = 32;

export function bandOf(lat: number): number {
  return Math.floor((lat + 90) * 4);
}

export function stepOf(lon: number): number {
  return Math.floor((lon + 180) * 4000);
}
