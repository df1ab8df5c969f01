import { byTime, type CountedFix } from '../../fixes/counted';
import { judge } from '../../records/judge';
import { ALL_KINDS, beats, byKind, KINDS, type Kind } from '../../records/kinds';
import type { Stay } from '../../records/stay';
import { asCounted, counts, draftTrack, type Job } from '../job';
import { placeOfTime, type VettedPiece } from '../staging/vet-pieces';
import { FOR_HISTORY, type Outline } from './outline';

/** As much of the history as bears on which new fixes set a record. */
export interface Standing {
  stays: Stay[];
  contenders: Record<Kind, CountedFix[]>;
}

export interface OutlinedPiece extends VettedPiece, Outline {
  track: number;
}

/** Goes through the fixes of one piece, or of the history, that could beat a record. */
interface Queue {
  next(best: number): CountedFix | undefined;
  /** The fix that `next` last gave sets a record. */
  keep?(): void;
}

function queueOf(piece: OutlinedPiece, kind: Kind, [from, to]: number[], job: Job): Queue {
  const { fixes, verdicts } = piece;
  const rules = KINDS[kind];
  const threshold = rules.threshold(job);
  const end = placeOfTime(fixes, to);
  let at = placeOfTime(fixes, from) - 1;
  return {
    next(best): CountedFix | undefined {
      while (++at < end) {
        const fix = fixes[at];
        const value = rules.value(fix.lat, fix.lon, fix.altitudeM ?? NaN, job.home);
        if (beats(value, best, threshold) && counts(verdicts[at], job))
          return asCounted(fix, draftTrack(piece.track), job);
      }
      return undefined;
    },
    keep(): void {
      piece.keep[at] |= FOR_HISTORY;
    },
  };
}

/**
 * Replays the records over the history and the dense tracks together, and keeps each fix that sets one. The others
 * have no say in the records, so the thinned tracks give the same. Each call goes on up to a later time, and is
 * given every piece that reaches into that stretch.
 */
export function recordKeeper(
  job: Job,
  { stays, contenders }: Standing,
): (to: number, pieces: OutlinedPiece[]) => Promise<void> {
  const bests = byKind(() => -Infinity);
  let from = -Infinity;

  function replay(kind: Kind, queues: Queue[]): void {
    const heads = queues.flatMap((queue) => {
      const fix = queue.next(bests[kind]);
      return fix ? { queue, fix } : [];
    });
    const sortLatestFirst = (): void => void heads.sort((a, b) => byTime(b.fix, a.fix));
    sortLatestFirst();
    for (let head = heads.pop(); head; head = heads.pop()) {
      const { queue, fix } = head;
      for (const { value } of judge(kind, [fix], { home: job.home, stays }, bests[kind])) {
        bests[kind] = value;
        queue.keep?.();
      }
      const next = queue.next(bests[kind]);
      if (!next) continue;
      heads.push({ queue, fix: next });
      sortLatestFirst();
    }
  }

  return async (to, pieces) => {
    for (const [index, kind] of ALL_KINDS.entries()) {
      const stored = contenders[kind]
        .slice(placeOfTime(contenders[kind], from), placeOfTime(contenders[kind], to))
        .reverse();
      const contending = pieces.filter((piece) =>
        beats(piece.bests[index], bests[kind], KINDS[kind].threshold(job)),
      );
      if (stored.length + contending.length === 0) continue;
      replay(kind, [
        { next: (): CountedFix | undefined => stored.pop() },
        ...contending.map((piece) => queueOf(piece, kind, [from, to], job)),
      ]);
      await job.pace();
    }
    from = to;
  };
}
