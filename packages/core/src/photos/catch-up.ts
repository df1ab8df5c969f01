import { gainsOf } from '../imports/gains';
import type { Gains } from '../imports/imports';
import type { Journal } from '../journal';
import { canRead, type PhotoLibrary } from '../ports/photo-library';
import { standingEvents } from '../records/stored-events';
import type { Database } from '../storage/schema';
import type { DraftPhotos } from './draft-photos';
import { reviewedThrough } from './photo-tables';
import { lastScannedRow } from './scanned-photos';

interface CatchUp {
  /** Looks for new photos in the background, in place of any look that is under way. */
  look(): void;
  cancel(): Promise<void>;
  settled(): Promise<void>;
  found(): Promise<Gains | null>;
  /** The photos scanned up to a row, or else so far, are no longer new. */
  markReviewed(row?: number): Promise<void>;
}

/** Tracking or a sync may since have brought what the photos would. */
async function stillToGain(db: Database, gains: Gains): Promise<Gains> {
  const held = await standingEvents(db);
  const visits = await db.selectFrom('region_visits').select(['level', 'code']).execute();
  return {
    records: gains.records.filter(({ kind, value }) => value > (held[kind]?.value ?? -Infinity)),
    regions: gains.regions.filter(
      ({ region }) => !visits.some(({ level, code }) => level === region.level && code === region.code),
    ),
  };
}

const unlessEmpty = (gains: Gains): Gains | null =>
  gains.records.length + gains.regions.length > 0 ? gains : null;

export function createCatchUp(journal: Journal, library: PhotoLibrary, draftPhotos: DraftPhotos): CatchUp {
  const { ledger } = journal;
  let found: Gains | null = null;
  let controller = new AbortController();
  let looking = Promise.resolve();

  function show(gains: Gains | null): void {
    if (found === gains) return;
    found = gains;
    ledger.announce();
  }

  async function look(signal: AbortSignal): Promise<void> {
    try {
      const draft = canRead(await library.access()) ? await draftPhotos('new', { signal }) : null;
      if (!signal.aborted) show(draft && unlessEmpty(gainsOf(draft.preview())));
    } catch (error) {
      if (!signal.aborted) journal.ports.errors.report(error);
    }
  }

  function cancel(): Promise<void> {
    controller.abort();
    return looking;
  }

  return {
    look() {
      const stopped = cancel();
      const { signal } = (controller = new AbortController());
      looking = stopped.then(() => look(signal));
    },
    cancel,
    settled: () => looking,
    found: async () => found && unlessEmpty(await stillToGain(ledger.db, found)),
    async markReviewed(row) {
      await cancel();
      await reviewedThrough.set(ledger.db, row ?? (await lastScannedRow(ledger.db)));
      show(null);
    },
  };
}
