import type { Journal } from '../journal';
import type { Clock } from '../ports/clock';
import { standingEvents } from '../records/stored-events';
import { readScope } from '../settings/account-settings';
import { commitImport } from './commit';
import type { Draft, DraftOptions, ImportResult, ImportSource, Report, Stage } from './imports';
import type { Job } from './job';
import { createPace } from './pace';
import { openReview } from './review/review';
import { NO_STANDING, readStanding } from './review/standing';
import { createStage } from './staging/stage';
import { vetterOf } from './staging/vet-pieces';
import { thin } from './thinning/thin';

/** Drawing progress more often than this would only slow the work. */
const PROGRESS_EVERY_MS = 100;

function pacing(clock: Clock, { signal, onProgress }: DraftOptions): Pick<Stage, 'pace' | 'progress'> {
  let told = { step: '', at: 0 };
  return {
    pace: createPace(clock, signal),
    progress(progress): void {
      const at = clock.now();
      if (
        progress.step === told.step &&
        Math.abs(at - told.at) < PROGRESS_EVERY_MS &&
        progress.done < progress.total
      )
        return;
      told = { step: progress.step, at };
      onProgress?.(progress);
    },
  };
}

/** The one path of an import: read, vet, thin, review and, on the user's word, commit. */
export async function draftImport(
  journal: Journal,
  from: ImportSource,
  options: DraftOptions = {},
): Promise<Draft> {
  const { ledger, atlas, ports } = journal;
  const { source, label } = from;
  const { borders } = atlas;

  const { pace, progress } = pacing(ports.clock, options);
  const { stage, staged } = createStage({ source, borders, now: ports.clock.now(), pace, progress });
  const remarks = (await from.read(stage)) ?? [];

  const job: Job = {
    ...(await readScope(ledger.db)),
    borders,
    vet: vetterOf(source, borders),
    pace,
    progress,
  };
  // Each return to the app looks for new photos, and mostly finds none.
  const standing = staged.tracks.size > 0 ? await readStanding(job) : NO_STANDING;
  const { additions, spikes, airborne, span } = await thin(
    source,
    [...staged.tracks.values()],
    job,
    standing,
  );
  stage.setAside('spike', spikes);
  stage.setAside('airborne', airborne);
  const review = await openReview(additions, standing, job, atlas.regions);
  await pace();

  const { points, setAside, leftOut } = staged;
  const [newFixes, betterFixes] = [additions.count, additions.better.length];
  const report: Report = { source, points, setAside, newFixes, betterFixes, span, remarks, leftOut };
  return {
    ...review,
    report,
    async commit(writeOptions = {}): Promise<ImportResult> {
      const { records, regions } = review.preview();
      const skips = review.skips();
      const { importId, news } = await commitImport(
        journal,
        { source, label, additions, skips },
        writeOptions,
      );
      // Tracking and sync go on during a review, so the ledger has the last word.
      const held = await standingEvents(ledger.db);
      return {
        importId,
        report,
        records: records.flatMap(({ kind, candidates }) =>
          candidates.filter(({ fixId }) => fixId === held[kind]?.fix_id),
        ),
        regions: regions.filter(({ region }) => news.regions.some((visit) => visit.region === region)),
      };
    },
  };
}
