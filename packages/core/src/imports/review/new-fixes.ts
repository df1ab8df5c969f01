import type { Measurement } from '@milestones/protocol/fix';
import { byTime, type CountedFix } from '../../fixes/counted';
import { GROUNDED } from '../../fixes/track';
import { vetAlone } from '../../fixes/vet';
import { thresholdsOfText } from '../../storage/fix-rows';
import { utcDay } from '../../time/local-time';
import { addTo, asCounted, draftTrack, inOrder, type Job } from '../job';
import { eachPaced } from '../pace';
import { emptyPack, pack, unpackAll, unpacker, type PackedFixes } from '../staging/packed-fixes';
import type { Piece } from '../staging/pieces';
import { idOf } from '../staging/tidy';
import { vetPieces } from '../staging/vet-pieces';
import type { Additions } from '../thinning/additions';
import { readEdits } from './edits';
import { remeasure } from './remeasured';

/** The import's fixes that will count, as the ledger will hold them. They stay packed until a day is asked for. */
export interface NewFixes {
  /** UTC days, in order. */
  days: number[];
  /** In the order of replay. */
  on(day: number): CountedFix[];
  /** By id, those among them that take the place of a stored fix. Null where one will not count. */
  remeasured: Map<string, CountedFix | null>;
}

export async function newFixesOf({ tracks, better }: Additions, job: Job): Promise<NewFixes> {
  const edits = await readEdits(job);
  const parts = new Map<number, (() => CountedFix[])[]>();

  function addAlone(fix: CountedFix | null): void {
    if (fix) addTo(parts, utcDay(fix.takenAt), () => [fix]);
  }

  function edited(fix: Measurement, track: string, vetted: number): CountedFix | null {
    const shown = edits.corrected(fix) ?? fix;
    const verdict = vetAlone(shown.altitudeM, shown.flight) || vetted;
    return edits.counts(fix, verdict) ? { ...asCounted(shown, track, job), id: idOf(fix) } : null;
  }

  /** A corrected fix leaves its track, and perhaps its day. */
  function withoutCorrected(piece: Piece, track: string): Piece {
    const packed = emptyPack();
    for (const fix of Array.from({ length: piece.packed.count }, unpacker(piece.packed))) {
      if (edits.corrected(fix)) addAlone(edited(fix, track, GROUNDED));
      else pack(packed, fix);
    }
    return { ...piece, packed };
  }

  for (const [index, added] of tracks.entries()) {
    const track = draftTrack(index);
    const pieces: Piece[] = [];
    for (const piece of added) {
      pieces.push(edits.anyCorrection ? withoutCorrected(piece, track) : piece);
      await job.pace();
    }
    const next = vetPieces([...pieces], (packed) => unpackAll(packed, job.pace), job.vet);
    for (const { from, packed } of pieces) {
      const { fixes, verdicts } = await next();
      const counted = verdicts.map((verdict, at) => Number(edits.counts(fixes[at], verdict)));
      addTo(parts, utcDay(from), unpacking(packed, counted, track, job));
    }
  }

  const remeasured: NewFixes['remeasured'] = new Map();
  const changed = await remeasure(better, job);
  await eachPaced(changed.length, job.pace, (at) => {
    const { fix, track, thresholds, vetted } = changed[at];
    const counted = edited(fix, track, vetted);
    const stored = counted && { ...counted, thresholds: thresholdsOfText(thresholds) };
    remeasured.set(idOf(fix), stored);
    addAlone(stored);
  });
  return {
    days: inOrder(parts.keys()),
    on: (day) => (parts.get(day) ?? []).flatMap((part) => part()).sort(byTime),
    remeasured,
  };
}

function unpacking(packed: PackedFixes, counted: Uint8Array, track: string, job: Job): () => CountedFix[] {
  return () => {
    const next = unpacker(packed);
    const fixes: CountedFix[] = [];
    counted.forEach((isCounted) => {
      const fix = next();
      if (isCounted) fixes.push(asCounted(fix, track, job));
    });
    return fixes;
  };
}

/** The fixes from a time onwards, or with a step of −1 backwards, that time included. */
export function* walkFrom(fixes: NewFixes, time: number, step: 1 | -1): Generator<CountedFix, undefined> {
  const ahead = <T>(items: T[], beyond: (item: T) => number): T[] => {
    const found = items.filter((item) => beyond(item) * step >= 0);
    return step > 0 ? found : found.reverse();
  };
  for (const day of ahead(fixes.days, (each) => each - utcDay(time))) {
    yield* ahead(fixes.on(day), (fix) => fix.takenAt - time);
  }
}
