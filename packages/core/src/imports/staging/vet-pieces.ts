import type { Measurement, Source } from '@milestones/protocol/fix';
import type { Airports } from '../../fixes/flights';
import type { Track } from '../../fixes/track';
import { answersToSpeedRules, CONTEXT, vetAlone, vetTrack } from '../../fixes/vet';
import type { PackedFixes } from './packed-fixes';
import type { Piece } from './pieces';

export interface VettedPiece extends Omit<Piece, 'packed'> {
  fixes: Measurement[];
  verdicts: Uint8Array;
  /** The later fixes that the verdicts depend on. */
  after: Measurement[];
}

export type Vet = (before: Measurement[], fixes: Measurement[], after: Measurement[]) => Uint8Array;

export const trackOf = (fixes: readonly Measurement[]): Track => ({
  takenAt: fixes.map((fix) => fix.takenAt),
  lat: fixes.map((fix) => fix.lat),
  lon: fixes.map((fix) => fix.lon),
  altitudeM: fixes.map((fix) => fix.altitudeM ?? NaN),
  speedMps: fixes.map((fix) => fix.speedMps ?? NaN),
  flight: fixes.map((fix) => (fix.flight ? 1 : 0)),
});

export function vetterOf(source: Source, airports: Airports): Vet {
  return (before, fixes, after) => {
    if (!answersToSpeedRules(source))
      return new Uint8Array(fixes.map((fix) => vetAlone(fix.altitudeM, fix.flight)));
    return vetTrack(
      trackOf(before.concat(fixes, after)),
      airports,
      before.length,
      before.length + fixes.length,
    );
  };
}

/** The index of the first fix at or after a time. */
export function placeOfTime(fixes: readonly { takenAt: number }[], time: number): number {
  let [low, high] = [0, fixes.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (fixes[middle].takenAt < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Those of a track's earlier fixes that verdicts from a time onwards depend on. */
export const contextBefore = (earlier: Measurement[], time: number): Measurement[] =>
  earlier.slice(Math.max(0, placeOfTime(earlier, time - CONTEXT.ms) - CONTEXT.fixes));

/** Each call takes the first of a track's `pieces` away, and gives it vetted. Only its neighbours are unpacked. */
export function vetPieces(
  pieces: Piece[],
  load: (packed: PackedFixes) => Promise<Measurement[]>,
  vet: Vet,
): () => Promise<VettedPiece> {
  const ahead: Measurement[][] = [];
  let earlier: Measurement[] = [];
  return async () => {
    const [{ from, to, packed }] = pieces.splice(0, 1);
    const fixes = ahead.shift() ?? (await load(packed));
    let after: Measurement[] = [];
    for (let at = 0, wanted: number = CONTEXT.fixes; wanted > 0 && at < pieces.length; at++) {
      const later = (ahead[at] ??= await load(pieces[at].packed));
      const beyond = placeOfTime(later, to + CONTEXT.ms);
      after = after.concat(later.slice(0, beyond + wanted));
      wanted -= later.length - beyond;
    }
    const before = contextBefore(earlier, from);
    earlier = pieces.length > 0 ? contextBefore(before.concat(fixes), to) : [];
    return { from, to, fixes, verdicts: vet(before, fixes, after), after };
  };
}
