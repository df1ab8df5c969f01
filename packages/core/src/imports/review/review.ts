import type { RegionCatalog } from '@milestones/atlas/atlas';
import { ALL_KINDS, byKind, KINDS, type Kind } from '../../records/kinds';
import type { Stay } from '../../records/stay';
import type { Draft, Preview } from '../imports';
import type { Job } from '../job';
import { eachPaced } from '../pace';
import type { Additions } from '../thinning/additions';
import type { Standing } from '../thinning/record-steps';
import { reviewKind, type KindReview } from './kind-review';
import { newFixesOf } from './new-fixes';
import { reviewRegions } from './region-review';
import { standingWith } from './standing';

/** What the user left unticked. */
export interface Skips {
  records: Stay[];
  /** By visit id, the time of the region's last fix. */
  regions: Map<string, number>;
}

export interface Review extends Pick<Draft, 'preview' | 'setTicked' | 'setAllTicked'> {
  skips(): Skips;
}

/** Works out in memory, by the ledger's own rules, what the additions would bring about. */
export async function openReview(
  additions: Additions,
  before: Standing,
  job: Job,
  catalog: RegionCatalog,
): Promise<Review> {
  const step = 'Finding records and regions';
  job.progress({ step, done: 0, total: 1 });
  const fixes = await newFixesOf(additions, job);
  const regions = await reviewRegions(job.db, catalog);
  const reaches = byKind(() => new Map<number, number>());
  for (const [done, day] of fixes.days.entries()) {
    job.progress({ step, done, total: fixes.days.length });
    const counted = fixes.on(day);
    const best = ALL_KINDS.map(() => -Infinity);
    await eachPaced(counted.length, job.pace, (at) => {
      const fix = counted[at];
      regions.see(fix);
      for (let kind = 0; kind < best.length; kind++) {
        const rules = KINDS[ALL_KINDS[kind]];
        const reach =
          rules.value(fix.lat, fix.lon, fix.altitudeM, job.home) - rules.threshold(fix.thresholds);
        if (reach > best[kind]) best[kind] = reach;
      }
    });
    ALL_KINDS.forEach((kind, at) => best[at] > -Infinity && reaches[kind].set(day, best[at]));
  }

  const standing = await standingWith(fixes, before, job);
  const kinds = new Map<Kind, KindReview>();
  for (const kind of ALL_KINDS)
    kinds.set(kind, await reviewKind(kind, { ...standing, fixes, reaches: reaches[kind] }, job));

  const shown = byKind((kind) => kinds.get(kind)?.preview());
  const preview = (): Preview => ({
    records: ALL_KINDS.flatMap((kind) => shown[kind] ?? []),
    regions: regions.preview(),
  });
  function change(kind: Kind, apply: (review: KindReview) => void): void {
    const review = kinds.get(kind) as KindReview;
    apply(review);
    shown[kind] = review.preview();
  }

  return {
    preview,
    setTicked(candidate, ticked): Preview {
      if ('kind' in candidate) change(candidate.kind, (review) => review.setTicked(candidate.id, ticked));
      else regions.setTicked(candidate.id, ticked);
      return preview();
    },
    setAllTicked(ticked): Preview {
      for (const kind of ALL_KINDS) change(kind, (review) => review.setAllTicked(ticked));
      regions.setAllTicked(ticked);
      return preview();
    },
    skips: () => ({
      records: [...kinds.values()].flatMap((review) => review.skips()),
      regions: regions.skips(),
    }),
  };
}
