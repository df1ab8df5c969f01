/**
 * Files come in any order, so every fix has to be held until the last is read. Here one takes about 15 bytes:
 * each field as a whole number, stored as its difference from the previous fix's, in as few bytes as that needs.
 */
import type { Measurement } from '@milestones/protocol/fix';
import { eachPaced, type Pace } from '../pace';

export interface PackedFixes {
  count: number;
  bytes: Uint8Array;
  length: number;
  previous: number[];
}

const FIELDS = 9;
const LONGEST_FIX_BYTES = 7 * FIELDS;

// Even numbers are values, so that one odd number can stand for none.
const hundredths = (value: number | null): number => (value === null ? 1 : 2 * Math.round(value * 100));
const fromHundredths = (packed: number): number | null => (packed === 1 ? null : packed / 200);

export const emptyPack = (): PackedFixes => ({
  count: 0,
  bytes: new Uint8Array(LONGEST_FIX_BYTES),
  length: 0,
  previous: new Array<number>(FIELDS).fill(0),
});

export function pack(into: PackedFixes, fix: Measurement): void {
  if (into.length + LONGEST_FIX_BYTES > into.bytes.length) {
    const larger = new Uint8Array(Math.ceil(into.length * 1.4) + 6 * LONGEST_FIX_BYTES);
    larger.set(into.bytes);
    into.bytes = larger;
  }
  const values = [
    Math.round(fix.lat * 1e7),
    Math.round(fix.lon * 1e7),
    fix.takenAt,
    hundredths(fix.altitudeM),
    hundredths(fix.accuracyM),
    hundredths(fix.verticalAccuracyM),
    hundredths(fix.speedMps),
    2 * fix.utcOffsetMin + (fix.flight ? 1 : 0),
    fix.sequence,
  ];
  const { bytes, previous } = into;
  let { length } = into;
  for (let field = 0; field < FIELDS; field++) {
    const change = values[field] - previous[field];
    previous[field] = values[field];
    let rest = change < 0 ? -2 * change - 1 : 2 * change;
    for (; rest > 127; rest = (rest - (rest & 127)) / 128) bytes[length++] = rest | 128;
    bytes[length++] = rest;
  }
  into.length = length;
  into.count++;
}

// Not a literal, which V8 takes to allocating as long-lived: the dead ones then pile up by tens of megabytes.
class UnpackedFix implements Measurement {
  lat;
  lon;
  takenAt;
  utcOffsetMin;
  sequence;
  altitudeM;
  accuracyM;
  verticalAccuracyM;
  speedMps;
  flight;

  constructor(values: Float64Array) {
    this.lat = values[0] / 1e7;
    this.lon = values[1] / 1e7;
    this.takenAt = values[2];
    this.utcOffsetMin = values[7] >> 1;
    this.sequence = values[8];
    this.altitudeM = fromHundredths(values[3]);
    this.accuracyM = fromHundredths(values[4]);
    this.verticalAccuracyM = fromHundredths(values[5]);
    this.speedMps = fromHundredths(values[6]);
    this.flight = (values[7] & 1) === 1;
  }
}

/** Each call gives the next of the `count` fixes, in the order packed. */
export function unpacker({ bytes }: PackedFixes): () => Measurement {
  const values = new Float64Array(FIELDS);
  let at = 0;
  return () => {
    for (let field = 0; field < FIELDS; field++) {
      let byte = bytes[at++];
      if (byte === 0) continue;
      let packed = byte & 127;
      for (let scale = 128; byte > 127; scale *= 128) packed += ((byte = bytes[at++]) & 127) * scale;
      values[field] += packed & 1 ? (packed + 1) / -2 : packed / 2;
    }
    return new UnpackedFix(values);
  };
}

export async function unpackAll(packed: PackedFixes, pace: Pace): Promise<Measurement[]> {
  const next = unpacker(packed);
  const fixes: Measurement[] = [];
  await eachPaced(packed.count, pace, () => fixes.push(next()));
  return fixes;
}
