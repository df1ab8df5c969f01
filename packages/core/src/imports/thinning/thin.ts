import type { Measurement } from '@milestones/protocol/fix';
import { AIRBORNE, SPIKE } from '../../fixes/track';
import { dateOfDay, localDay } from '../../time/local-time';
import type { ImportSource, Report } from '../imports';
import { addTo, inOrder, type Job } from '../job';
import { takePieces } from '../staging/pieces';
import type { StagedTrack } from '../staging/stage';
import { tidy } from '../staging/tidy';
import { contextBefore, vetPieces, type VettedPiece } from '../staging/vet-pieces';
import { createSieve, type Additions, type KeptPiece } from './additions';
import { keepWithEvidence } from './evidence';
import { FOR_OUTLINE, outlineOf } from './outline';
import { recordKeeper, type OutlinedPiece, type Standing } from './record-steps';

export interface Thinned extends Pick<Report, 'span'> {
  additions: Additions;
  spikes: number;
  airborne: number;
}

/** Takes the pieces that start at one time, and gives those that it is done with: all that overlap, together. */
type Choose = (
  pieces: (VettedPiece & { track: number })[],
  nextStart: number,
) => KeptPiece[] | Promise<KeptPiece[]>;

/** Each photo is something that the user can look at, so none is dropped. */
const keepAll: Choose = (pieces) =>
  pieces.map(({ track, from, to, fixes }) => ({
    track,
    from,
    to,
    kept: fixes.map((fix) => ({ fix, read: fix, reasons: FOR_OUTLINE })),
  }));

function keepFew(job: Job, standing: Standing): Choose {
  const keepRecords = recordKeeper(job, standing);
  const earlier: Measurement[][] = [];
  const open = new Set<OutlinedPiece>();
  const closed: KeptPiece[] = [];
  return async (pieces, nextStart) => {
    for (const piece of pieces) open.add({ ...piece, ...(await outlineOf(piece, job)) });
    await keepRecords(nextStart, [...open]);
    for (const piece of open) {
      const { track, from, to } = piece;
      if (to > nextStart) continue;
      const before = contextBefore(earlier[track] ?? [], from);
      const kept = keepWithEvidence(piece, before, job.vet);
      earlier[track] = contextBefore(before.concat(kept.map(({ fix }) => fix)), to);
      closed.push({ track, from, to, kept });
      open.delete(piece);
      await job.pace();
    }
    return open.size > 0 ? [] : closed.splice(0);
  };
}

/** Vets and thins the staged tracks side by side, piece by piece, emptying them as it goes. */
export async function thin(
  source: ImportSource['source'],
  tracks: readonly StagedTrack[],
  job: Job,
  standing: Standing,
): Promise<Thinned> {
  const starting = new Map<number, { track: number; next: () => Promise<VettedPiece> }[]>();
  for (const [track, staged] of tracks.entries()) {
    const pieces = await takePieces(staged.days, job.pace);
    const reader = { track, next: vetPieces(pieces, (packed) => tidy(packed, staged, job.pace), job.vet) };
    for (const { from } of pieces) addTo(starting, from, reader);
  }

  const choose = source === 'photo' ? keepAll : keepFew(job, standing);
  const sieve = createSieve(job, tracks.length);
  const starts = inOrder(starting.keys());
  const verdictCounts = [0, 0, 0];
  let [first, last] = [Infinity, -Infinity];
  for (const [done, start] of starts.entries()) {
    job.progress({ step: 'Sorting out your travels', done, total: starts.length });
    const pieces: Parameters<Choose>[0] = [];
    for (const { track, next } of starting.get(start) ?? []) {
      const piece = await next();
      piece.verdicts.forEach((verdict) => verdictCounts[verdict]++);
      const ends = [piece.fixes[0], piece.fixes[piece.fixes.length - 1]];
      const dates = ends.map((fix) => localDay(fix.takenAt, fix.utcOffsetMin));
      [first, last] = [Math.min(first, ...dates), Math.max(last, ...dates)];
      pieces.push({ ...piece, track });
      await job.pace();
    }
    await sieve.take(await choose(pieces, starts[done + 1] ?? Infinity));
  }
  return {
    additions: await sieve.finish(),
    spikes: verdictCounts[SPIKE],
    airborne: verdictCounts[AIRBORNE],
    span: first <= last ? { from: dateOfDay(first), to: dateOfDay(last) } : null,
  };
}
