import type { Measurement, Source } from '@milestones/protocol/fix';
import type { Airports } from '../../fixes/flights';
import type { Track } from '../../fixes/track';
import { answersToSpeedRules, CONTEXT, vetAlone, vetTrack } from '../../fixes/vet';
import { DAY_MS } from '../../time/local-time';
import type { Pace } from '../pace';

/** One track's fixes of one UTC day. */
export interface VettedDay {
  fixes: Measurement[];
  verdicts: Uint8Array;
  /** The later fixes that the verdicts depend on. */
  after: Measurement[];
}

export type Vet = (before: Measurement[], fixes: Measurement[], after: Measurement[]) => Promise<Uint8Array>;

/** A day of a fix every second would hold up a phone's screen, so it is vetted in pieces of at least this size. */
const PIECE = { fixes: 4000, ms: CONTEXT.ms };

const trackOf = (fixes: Measurement[]): Track => ({
  takenAt: fixes.map((fix) => fix.takenAt),
  lat: fixes.map((fix) => fix.lat),
  lon: fixes.map((fix) => fix.lon),
  altitudeM: fixes.map((fix) => fix.altitudeM ?? NaN),
  speedMps: fixes.map((fix) => fix.speedMps ?? NaN),
  flight: fixes.map((fix) => (fix.flight ? 1 : 0)),
});

/** The index of the first fix at or after a time. */
export function placeOfTime(fixes: readonly Measurement[], time: number): number {
  let [low, high] = [0, fixes.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (fixes[middle].takenAt < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function vetterOf(source: Source, airports: Airports, pace: Pace): Vet {
  return async (before, fixes, after) => {
    if (!answersToSpeedRules(source))
      return new Uint8Array(fixes.map((fix) => vetAlone(fix.altitudeM, fix.flight)));
    const all = before.concat(fixes, after);
    const last = before.length + fixes.length;
    const verdicts = new Uint8Array(fixes.length);
    for (let start = before.length, end; start < last; start = end) {
      end = Math.min(last, Math.max(start + PIECE.fixes, placeOfTime(all, all[start].takenAt + PIECE.ms)));
      const from =
        start === before.length
          ? 0
          : Math.max(0, placeOfTime(all, all[start].takenAt - CONTEXT.ms) - CONTEXT.fixes);
      const to = end === last ? all.length : placeOfTime(all, all[end].takenAt + CONTEXT.ms) + CONTEXT.fixes;
      verdicts.set(
        vetTrack(trackOf(all.slice(from, to)), airports).subarray(start - from, end - from),
        start - before.length,
      );
      await pace();
    }
    return verdicts;
  };
}

/** Those of a track's earlier fixes that the verdicts of a day depend on. */
export const contextBefore = (earlier: Measurement[], day: number): Measurement[] =>
  earlier.slice(Math.max(0, placeOfTime(earlier, day * DAY_MS - CONTEXT.ms) - CONTEXT.fixes));

/** Each call gives the next of a track's days. Only the days around it are in memory. */
export function vetDays(
  days: readonly number[],
  load: (day: number) => Promise<Measurement[]>,
  vet: Vet,
): () => Promise<VettedDay> {
  const ahead: Measurement[][] = [];
  let earlier: Measurement[] = [];
  let index = 0;
  return async () => {
    const day = days[index++];
    const fixes = ahead.shift() ?? (await load(day));
    const after: Measurement[] = [];
    let wanted: number = CONTEXT.fixes;
    for (let at = 0; wanted > 0 && index + at < days.length; at++) {
      ahead[at] ??= await load(days[index + at]);
      for (const fix of ahead[at]) {
        after.push(fix);
        if (fix.takenAt >= (day + 1) * DAY_MS + CONTEXT.ms && --wanted === 0) break;
      }
    }
    const before = contextBefore(earlier, day);
    earlier = index < days.length ? before.concat(fixes) : [];
    return { fixes, verdicts: await vet(before, fixes, after), after };
  };
}
