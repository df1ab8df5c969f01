import type { Measurement } from '@milestones/protocol/fix';
import { AIRBORNE } from '../../fixes/track';
import { CONTEXT } from '../../fixes/vet';
import { MINUTE_MS } from '../../time/local-time';
import { placeOfTime, type Vet, type VettedPiece } from '../staging/vet-pieces';
import { FOR_HISTORY, type Outline } from './outline';

/** How far around a misjudged fix its neighbours are put back, at each try. */
const REACHES = [{ ms: 0, fixes: 1 }, { ms: MINUTE_MS, fixes: 9 }, { ms: 15 * MINUTE_MS, fixes: 9 }, CONTEXT];

export interface Kept {
  /** Marked as a flight where its whole track showed one. */
  fix: Measurement;
  /** As the source gave it. */
  read: Measurement;
  reasons: number;
}

/**
 * The fixes to keep. The ledger vets them again without the others, so wherever that would change a verdict (by
 * losing the wait that shows a layover, say) the neighbours that prove it are kept too.
 * @param before The track's fixes that were kept of the pieces before.
 */
export function keepWithEvidence(piece: VettedPiece & Outline, before: Measurement[], vet: Vet): Kept[] {
  const { fixes, verdicts, keep, after } = piece;
  const stored = (at: number): Measurement =>
    verdicts[at] === AIRBORNE ? { ...fixes[at], flight: true } : fixes[at];

  for (let round = 0; ; round++) {
    const places: number[] = [];
    for (let at = 0; at < keep.length; at++) if (keep[at]) places.push(at);
    const kept = places.map(stored);
    const again = vet(before, kept, after);
    const misjudged = places.filter((at, index) => again[index] !== verdicts[at]);
    if (misjudged.length === 0 || round === REACHES.length) {
      return kept.map((fix, index) => ({ fix, read: fixes[places[index]], reasons: keep[places[index]] }));
    }

    const reach = REACHES[round];
    let next = 0;
    for (const at of misjudged) {
      const start = placeOfTime(fixes, fixes[at].takenAt - reach.ms) - reach.fixes;
      const end = Math.min(fixes.length, placeOfTime(fixes, fixes[at].takenAt + reach.ms + 1) + reach.fixes);
      for (next = Math.max(next, start); next < end; next++) keep[next] |= FOR_HISTORY;
    }
  }
}
