import type { Measurement, Source } from '@milestones/protocol/fix';
import type { Airports } from '../../fixes/flights';
import { answersToSpeedRules, CONTEXT, vetAlone, vetTrack } from '../../fixes/vet';
import { DAY_MS } from '../../time/local-time';

/** One track's fixes of one UTC day. */
export interface VettedDay {
  fixes: Measurement[];
  verdicts: Uint8Array;
  /** The later fixes that the verdicts depend on. */
  after: Measurement[];
}

export type Vet = (before: Measurement[], fixes: Measurement[], after: Measurement[]) => Uint8Array;

export function vetterOf(source: Source, airports: Airports): Vet {
  if (!answersToSpeedRules(source)) {
    return (_before, fixes) => new Uint8Array(fixes.map((fix) => vetAlone(fix.altitudeM, fix.flight)));
  }
  return (before, fixes, after) => {
    const all = before.concat(fixes, after);
    const track = {
      takenAt: all.map((fix) => fix.takenAt),
      lat: all.map((fix) => fix.lat),
      lon: all.map((fix) => fix.lon),
      altitudeM: all.map((fix) => fix.altitudeM ?? NaN),
      speedMps: all.map((fix) => fix.speedMps ?? NaN),
      flight: all.map((fix) => (fix.flight ? 1 : 0)),
    };
    return vetTrack(track, airports).slice(before.length, before.length + fixes.length);
  };
}

/** Those of a track's earlier fixes that the verdicts of a day depend on. */
export function contextBefore(earlier: Measurement[], day: number): Measurement[] {
  let first = earlier.length;
  while (first > 0 && earlier[first - 1].takenAt >= day * DAY_MS - CONTEXT.ms) first--;
  return earlier.slice(Math.max(0, first - CONTEXT.fixes));
}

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
    return { fixes, verdicts: vet(before, fixes, after), after };
  };
}
