import type { Measurement } from '@milestones/protocol/fix';
import { isBetterMeasurement } from '@milestones/protocol/merge-fix';
import { GROUNDED } from '../../fixes/track';
import { anyOf, inChunks, ROWS_AT_ONCE } from '../../storage/bulk';
import { fixOfRow, type FixRow } from '../../storage/fix-rows';
import type { Job } from '../job';
import { eachPaced } from '../pace';
import { emptyPack, pack } from '../staging/packed-fixes';
import type { Piece } from '../staging/pieces';
import { idOf } from '../staging/tidy';
import type { Kept } from './evidence';
import { FOR_OUTLINE } from './outline';

/** A fix of the history, as it will be after the import. */
export type StoredFix = { fix: Measurement } & Pick<FixRow, 'row' | 'track' | 'thresholds' | 'vetted'>;

/** What an import would change. */
export interface Additions {
  /** For each track, its new fixes in order. */
  tracks: Piece[][];
  count: number;
  /** Better measurements of fixes that are in the history, yet to be vetted within their tracks. */
  better: StoredFix[];
}

export interface KeptPiece extends Omit<Piece, 'packed'> {
  track: number;
  kept: Kept[];
}

interface Sieve {
  /** Pieces that overlap come together, since they may hold the same fixes. */
  take(pieces: KeptPiece[]): Promise<void>;
  finish(): Promise<Additions>;
}

/** Sorts kept fixes into those that are new, those that improve on a stored one, and the rest. */
export function createSieve({ db, pace }: Job, trackCount: number): Sieve {
  const tracks = Array.from({ length: trackCount }, (): Piece[] => []);
  const additions: Additions = { tracks, count: 0, better: [] };
  const waiting: (KeptPiece & { ids: string[] })[] = [];
  const best = new Map<string, Measurement>();

  async function sift(): Promise<void> {
    const rows = new Map<string, FixRow>();
    for (const ids of inChunks([...best.keys()])) {
      const found = await db.selectFrom('fixes').selectAll().where('id', 'in', anyOf(ids)).execute();
      for (const row of found) rows.set(row.id, row);
      await pace();
    }
    for (const { track, from, to, kept, ids } of waiting.splice(0)) {
      // After a deletion or a move of home other fixes would be kept for their records, but the piece is not new.
      const imported = kept.every(
        ({ reasons }, at) => !(reasons & FOR_OUTLINE) || rows.get(ids[at])?.deleted === 0,
      );
      const packed = emptyPack();
      await eachPaced(kept.length, pace, (at) => {
        const { fix, read } = kept[at];
        const row = rows.get(ids[at]);
        if (best.get(ids[at]) !== fix) return;
        const held = row && fixOfRow(row);
        if (row && held && !held.deleted) {
          // A stored fix stays in its own track, so what this track made of it has no say.
          const offered = { ...read, flight: read.flight || held.flight };
          if (!isBetterMeasurement(offered, held)) return;
          const { track: name, thresholds } = row;
          additions.better.push({ fix: offered, row: row.row, track: name, thresholds, vetted: GROUNDED });
        } else if (!imported) {
          // Even the tombstone of an undone import keeps its measurement, where that is the better one.
          pack(packed, !held || isBetterMeasurement(fix, held) ? fix : held);
        }
      });
      if (packed.count > 0) tracks[track].push({ from, to, packed });
      additions.count += packed.count;
    }
    best.clear();
  }

  return {
    async take(pieces): Promise<void> {
      for (const piece of pieces) {
        const ids: string[] = [];
        await eachPaced(piece.kept.length, pace, (at) => {
          const { fix } = piece.kept[at];
          const twin = best.get((ids[at] = idOf(fix)));
          if (!twin || isBetterMeasurement(fix, twin)) best.set(ids[at], fix);
        });
        waiting.push({ ...piece, ids });
      }
      if (best.size >= ROWS_AT_ONCE / 2) await sift();
    },
    finish: () => sift().then(() => additions),
  };
}
