import type { Measurement } from '@milestones/protocol/fix';
import type { CountedFix } from '../../fixes/counted';
import { vetAlone } from '../../fixes/vet';
import { thresholdsOfText } from '../../storage/fix-rows';
import { readMarks } from '../../storage/marks';
import { utcDay } from '../../time/local-time';
import { addTo, asCounted, byTime, counts, draftTrack, inOrder, type Job } from '../job';
import { eachPaced } from '../pace';
import { unpackAll, unpacker, type PackedFixes } from '../staging/packed-fixes';
import { idOf } from '../staging/tidy';
import { vetPieces } from '../staging/vet-pieces';
import type { Additions } from '../thinning/additions';

/** The import's fixes that will count, as the ledger will hold them. They stay packed until a day is asked for. */
export interface NewFixes {
  /** UTC days, in order. */
  days: number[];
  /** In the order of replay. */
  on(day: number): CountedFix[];
  /** Stored fixes by id, under their better measurements. Null where one will not count. */
  remeasured: Map<string, CountedFix | null>;
}

/** Applies the user's marks, which outlast an undone import and so may be there before their fix. Null does not count. */
async function readEditor(job: Job): Promise<(fix: Measurement, vetted: number) => Measurement | null> {
  const verdicts = await readMarks(job.db, 'fix_edits', 'verdict');
  const times = await readMarks(job.db, 'fix_edits', 'time');
  const altitudes = await readMarks(job.db, 'fix_edits', 'altitude');
  const untouched = verdicts.size + times.size + altitudes.size === 0;
  return (fix, vetted) => {
    const id = untouched ? '' : idOf(fix);
    const edited =
      times.has(id) || altitudes.has(id) ? { ...fix, ...times.get(id), ...altitudes.get(id) } : fix;
    const passes = counts(edited === fix ? vetted : vetAlone(edited.altitudeM, edited.flight), job);
    return (verdicts.has(id) ? verdicts.get(id) === 'count' : passes) ? edited : null;
  };
}

export async function newFixesOf({ tracks, better }: Additions, job: Job): Promise<NewFixes> {
  const edit = await readEditor(job);
  const parts = new Map<number, (() => CountedFix[])[]>();
  const addAlone = (fix: CountedFix): void => addTo(parts, utcDay(fix.takenAt), () => [fix]);

  for (const [index, pieces] of tracks.entries()) {
    const track = draftTrack(index);
    const next = vetPieces([...pieces], (packed) => unpackAll(packed, job.pace), job.vet);
    for (const { from, packed } of pieces) {
      const { fixes, verdicts } = await next();
      const counted = verdicts.map((verdict, at) => {
        const edited = edit(fixes[at], verdict);
        if (edited && edited !== fixes[at]) addAlone(asCounted(edited, track, job));
        return Number(edited === fixes[at]);
      });
      addTo(parts, utcDay(from), unpacking(packed, counted, track, job));
    }
  }
  const remeasured: NewFixes['remeasured'] = new Map();
  await eachPaced(better.length, job.pace, (at) => {
    const { fix, held } = better[at];
    const edited = edit(fix, vetAlone(fix.altitudeM, fix.flight) || held.vetted);
    remeasured.set(
      idOf(fix),
      edited && { ...asCounted(edited, held.track, job), thresholds: thresholdsOfText(held.thresholds) },
    );
  });
  return {
    remeasured,
    days: inOrder(parts.keys()),
    on: (day) => (parts.get(day) ?? []).flatMap((part) => part()).sort(byTime),
  };
}

function unpacking(packed: PackedFixes, counted: Uint8Array, track: string, job: Job): () => CountedFix[] {
  return () => {
    const next = unpacker(packed);
    const fixes: CountedFix[] = [];
    counted.forEach((isCounted) => {
      const fix = next();
      if (isCounted) fixes.push(asCounted(fix, track, job));
    });
    return fixes;
  };
}

/** The fixes from a time onwards, or with a step of −1 backwards, that time included. */
export function* walkFrom(fixes: NewFixes, time: number, step: 1 | -1): Generator<CountedFix, undefined> {
  const ahead = <T>(items: T[], beyond: (item: T) => number): T[] => {
    const found = items.filter((item) => beyond(item) * step >= 0);
    return step > 0 ? found : found.reverse();
  };
  for (const day of ahead(fixes.days, (each) => each - utcDay(time))) {
    yield* ahead(fixes.on(day), (fix) => fix.takenAt - time);
  }
}
