import type { Preview } from '../imports/imports';
import type { Journal } from '../journal';
import { canRead, type PhotoLibrary } from '../ports/photo-library';
import type { DraftPhotos } from './draft-photos';
import { reviewedThrough } from './photo-tables';
import type { CatchUp } from './photos';
import { createRepeatedJob, type RepeatedJob } from './repeated-job';
import { lastScannedRow } from './scanned-photos';

export interface CatchUpJob extends RepeatedJob {
  found(): CatchUp | null;
  /** The photos scanned up to a row, or else so far, are no longer new. */
  markReviewed(row?: number): Promise<void>;
}

/** An old photo that only adds a step to a record's past is not worth interrupting the user for. */
function worthAsking({ records, regions }: Preview): CatchUp | null {
  const bests = records.flatMap(({ candidates, record }) => candidates.filter(({ id }) => id === record?.id));
  return bests.length + regions.length > 0 ? { records: bests, regions } : null;
}

export function createCatchUp(journal: Journal, library: PhotoLibrary, draftPhotos: DraftPhotos): CatchUpJob {
  const { ledger } = journal;
  let found: CatchUp | null = null;

  function show(catchUp: CatchUp | null): void {
    if (found === catchUp) return;
    found = catchUp;
    ledger.announce();
  }

  const job = createRepeatedJob(async (signal) => {
    const draft = canRead(await library.access()) ? await draftPhotos('new', { signal }) : null;
    show(draft && worthAsking(draft.preview()));
  }, journal.ports.errors);

  return {
    ...job,
    found: () => found,
    async markReviewed(row) {
      await job.cancel();
      await reviewedThrough.set(ledger.db, row ?? (await lastScannedRow(ledger.db)));
      show(null);
    },
  };
}
