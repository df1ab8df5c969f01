import type { CountedFix } from '../../fixes/counted';
import { judge } from '../../records/judge';
import { ALL_KINDS, beats, byKind, KINDS, type Kind } from '../../records/kinds';
import type { Stay } from '../../records/stay';
import { DAY_MS } from '../../time/local-time';
import { asCounted, byTime, counts, draftTrack, type Job } from '../job';
import { eachPaced } from '../pace';
import type { VettedDay } from '../staging/vet-days';
import { FOR_HISTORY, type Outline } from './outline';

/** As much of the history as bears on which new fixes set a record. */
export interface Standing {
  stays: Stay[];
  contenders: Record<Kind, CountedFix[]>;
}

export interface OutlinedDay extends VettedDay, Outline {
  track: number;
}

/**
 * Replays the records over the history and the dense tracks together, one day after another, and keeps each fix
 * that sets one. The others have no say in the records, so the thinned tracks give the same.
 */
export function recordKeeper(
  job: Job,
  { stays, contenders }: Standing,
): (day: number, parts: OutlinedDay[]) => Promise<void> {
  const runs = byKind(() => ({ best: -Infinity, next: 0 }));

  function storedBefore(kind: Kind, time: number): CountedFix[] {
    const run = runs[kind];
    const first = run.next;
    while (contenders[kind][run.next]?.takenAt < time) run.next++;
    return contenders[kind].slice(first, run.next);
  }

  function advance(kind: Kind, fixes: CountedFix[]): CountedFix[] {
    const events = judge(kind, fixes, { home: job.home, stays }, runs[kind].best);
    runs[kind].best = events[events.length - 1]?.value ?? runs[kind].best;
    return events.map(({ fix }) => fix);
  }

  return async (day, parts) => {
    for (const [index, kind] of ALL_KINDS.entries()) {
      advance(kind, storedBefore(kind, day * DAY_MS));
      const rules = KINDS[kind];
      const contends = (value: number): boolean => beats(value, runs[kind].best, rules.threshold(job));
      const places = new Map<CountedFix, [keep: Uint8Array, at: number]>();
      for (const { fixes, verdicts, keep, bests, track } of parts) {
        if (!contends(bests[index])) continue;
        const name = draftTrack(track);
        await eachPaced(fixes.length, job.pace, (at) => {
          const fix = fixes[at];
          const value = rules.value(fix.lat, fix.lon, fix.altitudeM ?? NaN, job.home);
          if (contends(value) && counts(verdicts[at], job)) places.set(asCounted(fix, name, job), [keep, at]);
        });
      }
      if (places.size === 0) continue;
      for (const fix of advance(
        kind,
        [...storedBefore(kind, (day + 1) * DAY_MS), ...places.keys()].sort(byTime),
      )) {
        const place = places.get(fix);
        if (place) place[0][place[1]] |= FOR_HISTORY;
      }
    }
  };
}
