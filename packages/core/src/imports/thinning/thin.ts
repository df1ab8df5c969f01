import type { Measurement } from '@milestones/protocol/fix';
import { AIRBORNE, SPIKE } from '../../fixes/track';
import { dateOfDay, localDay } from '../../time/local-time';
import type { ImportSource, Report } from '../imports';
import { addTo, inOrder, type Job } from '../job';
import type { PackedDay } from '../staging/packed-day';
import type { StagedTrack } from '../staging/stage';
import { tidyDay } from '../staging/tidy-day';
import { contextBefore, vetDays, type VettedDay } from '../staging/vet-days';
import { createSieve, type Additions, type KeptDay } from './additions';
import { keepWithEvidence } from './evidence';
import { FOR_OUTLINE, outlineOf } from './outline';
import { recordKeeper, type OutlinedDay, type Standing } from './record-steps';

export interface Thinned extends Pick<Report, 'span'> {
  additions: Additions;
  spikes: number;
  airborne: number;
}

type Choose = (day: number, parts: (VettedDay & { track: number })[]) => KeptDay[] | Promise<KeptDay[]>;

/** Each photo is something that the user can look at, so none is dropped. */
const keepAll: Choose = (day, parts) =>
  parts.map(({ track, fixes }) => ({
    track,
    day,
    kept: fixes.map((fix) => ({ fix, reasons: FOR_OUTLINE })),
  }));

function keepFew(job: Job, standing: Standing): Choose {
  const keepRecords = recordKeeper(job, standing);
  const earlier: Measurement[][] = [];
  return async (day, parts) => {
    const outlined: OutlinedDay[] = [];
    for (const part of parts) outlined.push({ ...part, ...(await outlineOf(part, job)) });
    await keepRecords(day, outlined);
    const keptDays: KeptDay[] = [];
    for (const part of outlined) {
      const before = contextBefore(earlier[part.track] ?? [], day);
      const kept = await keepWithEvidence(part, before, job.vet);
      earlier[part.track] = contextBefore(before.concat(kept.map(({ fix }) => fix)), day + 1);
      keptDays.push({ track: part.track, day, kept });
    }
    return keptDays;
  };
}

/** Vets and thins the staged tracks a UTC day at a time, emptying them as it goes. */
export async function thin(
  source: ImportSource['source'],
  tracks: readonly StagedTrack[],
  job: Job,
  standing: Standing,
): Promise<Thinned> {
  const tracksOn = new Map<number, number[]>();
  const readers = tracks.map((track, index) => {
    for (const day of track.days.keys()) addTo(tracksOn, day, index);
    const load = (day: number): Promise<Measurement[]> => {
      const packed = track.days.get(day) as PackedDay;
      track.days.delete(day);
      return tidyDay(packed, track, job.pace);
    };
    return vetDays(inOrder(track.days.keys()), load, job.vet);
  });

  const choose = source === 'photo' ? keepAll : keepFew(job, standing);
  const sieve = createSieve(job, tracks.length);
  const verdictCounts = [0, 0, 0];
  let [first, last] = [Infinity, -Infinity];
  for (const [done, day] of inOrder(tracksOn.keys()).entries()) {
    job.progress({ step: 'Sorting out your travels', done, total: tracksOn.size });
    const parts: Parameters<Choose>[1] = [];
    for (const track of tracksOn.get(day) ?? []) {
      const part = await readers[track]();
      part.verdicts.forEach((verdict) => verdictCounts[verdict]++);
      const ends = [part.fixes[0], part.fixes[part.fixes.length - 1]];
      const dates = ends.map((fix) => localDay(fix.takenAt, fix.utcOffsetMin));
      [first, last] = [Math.min(first, ...dates), Math.max(last, ...dates)];
      parts.push({ ...part, track });
    }
    await sieve.take(await choose(day, parts));
  }
  return {
    additions: await sieve.finish(),
    spikes: verdictCounts[SPIKE],
    airborne: verdictCounts[AIRBORNE],
    span: first <= last ? { from: dateOfDay(first), to: dateOfDay(last) } : null,
  };
}
