import type { Measurement } from '@milestones/protocol/fix';
import { readMarks } from '../../storage/marks';
import { counts, type Job } from '../job';
import { idOf } from '../staging/tidy';

/** The user's marks on fixes. They outlast an undone import, and so may be there before their fix is. */
interface Edits {
  anyCorrection: boolean;
  /** Null where it has no correction. */
  corrected(fix: Measurement): Measurement | null;
  counts(fix: Measurement, vetted: number): boolean;
}

export async function readEdits(job: Job): Promise<Edits> {
  const verdicts = await readMarks(job.db, 'fix_edits', 'verdict');
  const times = await readMarks(job.db, 'fix_edits', 'time');
  const altitudes = await readMarks(job.db, 'fix_edits', 'altitude');
  return {
    anyCorrection: times.size + altitudes.size > 0,
    corrected(fix): Measurement | null {
      const id = idOf(fix);
      return times.has(id) || altitudes.has(id) ? { ...fix, ...times.get(id), ...altitudes.get(id) } : null;
    },
    counts(fix, vetted): boolean {
      const verdict = verdicts.size > 0 && verdicts.get(idOf(fix));
      return verdict ? verdict === 'count' : counts(vetted, job);
    },
  };
}
