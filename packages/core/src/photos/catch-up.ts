import { gainsOf } from '../imports/gains';
import type { Gains } from '../imports/imports';
import type { Journal } from '../journal';
import { canRead, type PhotoLibrary } from '../ports/photo-library';
import type { DraftPhotos } from './draft-photos';
import { reviewedThrough } from './photo-tables';
import { createRepeatedJob, type RepeatedJob } from './repeated-job';
import { lastScannedRow } from './scanned-photos';

export interface CatchUpJob extends RepeatedJob {
  found(): Gains | null;
  /** The photos scanned up to a row, or else so far, are no longer new. */
  markReviewed(row?: number): Promise<void>;
}

export function createCatchUp(journal: Journal, library: PhotoLibrary, draftPhotos: DraftPhotos): CatchUpJob {
  const { ledger } = journal;
  let found: Gains | null = null;

  function show(catchUp: Gains | null): void {
    if (found === catchUp) return;
    found = catchUp;
    ledger.announce();
  }

  const job = createRepeatedJob(async (signal) => {
    const draft = canRead(await library.access()) ? await draftPhotos('new', { signal }) : null;
    const gains = draft && gainsOf(draft.preview());
    show(gains && gains.records.length + gains.regions.length > 0 ? gains : null);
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
