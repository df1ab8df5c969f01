import type { Measurement } from '@milestones/protocol/fix';
import { importTrack } from '../fixes/track-names';
import type { Journal } from '../journal';
import type { News, WriteOptions } from '../ledger/ledger';
import { inChunks, ROWS_AT_ONCE } from '../storage/bulk';
import type { ImportSource } from './imports';
import { stopIfCancelled } from './pace';
import type { Skips } from './review/review';
import { writeSkips } from './skips';
import { unpacker } from './staging/packed-fixes';
import type { Piece } from './staging/pieces';
import type { Additions } from './thinning/additions';

/** Of the whole wait. The replay takes the rest. */
const STORING_SHARE = 0.6;

function* batchesOf(pieces: readonly Piece[]): Generator<Measurement[]> {
  const batch: Measurement[] = [];
  for (const { packed } of pieces) {
    const next = unpacker(packed);
    for (let left = packed.count; left > 0; left--)
      if (batch.push(next()) === ROWS_AT_ONCE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/** Writes an import in one transaction. */
export async function commitImport(
  { ledger, ports }: Journal,
  { source, label, additions, skips }: Omit<ImportSource, 'read'> & { additions: Additions; skips: Skips },
  { signal, onProgress }: WriteOptions,
): Promise<{ importId: string | null; news: News }> {
  const importId = additions.count > 0 ? ports.randomness.uuid() : null;
  const { news } = await ledger.write(
    async (write) => {
      const stamp = write.stamp();
      let fixCount = 0;
      async function add(batches: Iterable<Measurement[]>, track: number): Promise<void> {
        for (const batch of batches) {
          fixCount += await write.addFixes(batch, { source, track: importTrack(stamp, track), importId });
          onProgress?.((STORING_SHARE * fixCount) / (additions.count || 1));
          // No timer is awaited here: Android stops those in the background, and tracked fixes wait for this write.
          stopIfCancelled(signal);
        }
      }
      for (const [track, pieces] of additions.tracks.entries()) await add(batchesOf(pieces), track);
      await add(inChunks(additions.better.map(({ fix }) => fix)), additions.tracks.length);
      await writeSkips(write, skips, stamp);
      const summary = { source, label, importedAt: ports.clock.now(), fixCount };
      if (importId) await write.setMark('imports', importId, 'summary', summary);
    },
    {
      signal,
      onProgress: onProgress && ((done): void => onProgress(STORING_SHARE + done * (1 - STORING_SHARE))),
    },
  );
  return { importId, news };
}
