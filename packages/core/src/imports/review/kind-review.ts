import { byTime, type CountedFix } from '../../fixes/counted';
import { eventId } from '../../ids';
import { judge, type Valued } from '../../records/judge';
import { TOLERANCE, type Kind } from '../../records/kinds';
import { dismissalOf, dismisses, followStay, stayOf, type Stay } from '../../records/stay';
import { HOUR_MS, utcDay } from '../../time/local-time';
import type { KindPreview, RecordCandidate } from '../imports';
import { addTo, DRAFT_STAMP, inOrder, isDrafted, type Job } from '../job';
import type { Standing } from '../thinning/record-steps';
import { candidateFix } from './candidate-fix';
import { walkFrom, type NewFixes } from './new-fixes';

/** A skipped stay reaches this far past its ends, so that a near twin in a later import stays out with it. */
export const SKIP_MARGIN_MS = HOUR_MS;

/** One kind's events with the import in, under the user's ticks. */
export interface KindReview {
  /** Null where the import has no candidate of the kind. */
  preview(): KindPreview | null;
  setTicked(id: string, ticked: boolean): void;
  setAllTicked(ticked: boolean): void;
  skips(): Stay[];
}

interface Entry {
  fix: CountedFix;
  candidate: RecordCandidate;
}

export interface KindFacts extends Standing {
  fixes: NewFixes;
  /** By UTC day, the highest record that one of its new fixes could beat. */
  reaches: Map<number, number>;
}

export async function reviewKind(kind: Kind, facts: KindFacts, { home, pace }: Job): Promise<KindReview> {
  const { fixes, reaches } = facts;
  const stored = new Map<number, CountedFix[]>();
  for (const fix of facts.contenders[kind]) addTo(stored, utcDay(fix.takenAt), fix);
  const days = inOrder(new Set([...fixes.days, ...stored.keys()]));

  let events: Entry[] = [];
  let skipped: (Entry & { stay: Stay })[] = [];
  /** With everything unticked no runner-up steps in, and `events` waits for the kind to be ticked again. */
  let off = false;

  const entryOf = ({ fix, value }: Valued<CountedFix>): Entry => ({
    fix,
    candidate: { id: eventId(fix.id, kind), kind, value, ticked: true, ...candidateFix(fix) },
  });

  function judgeDay(day: number): void {
    const best = events[events.length - 1]?.candidate.value ?? -Infinity;
    const contends = (reaches.get(day) ?? NaN) >= best - TOLERANCE;
    const all = contends
      ? fixes
          .on(day)
          .concat(stored.get(day) ?? [])
          .sort(byTime)
      : stored.get(day);
    if (!all) return;
    const stays = [...facts.stays, ...skipped.map(({ stay }) => stay)];
    for (const event of judge(kind, all, { home, stays }, best)) events.push(entryOf(event));
  }

  function judgeFrom(time: number): void {
    const first = utcDay(time);
    events = events.filter(({ fix }) => utcDay(fix.takenAt) < first);
    for (const day of days) if (day >= first) judgeDay(day);
  }

  const stayAt = (fix: CountedFix): Stay =>
    stayOf(fix.id, kind, dismissalOf(fix, kind, DRAFT_STAMP, true), home);

  function skip({ fix, candidate }: Entry): void {
    const stay = stayAt(fix);
    // Years without an altitude neither end a stay nor need unpacking.
    const valued = { ...fixes, days: [...reaches.keys()] };
    for (const [end, step] of [['from', -1] as const, ['to', 1] as const]) {
      const edge = followStay(stay, end, home);
      for (const other of walkFrom(valued, fix.takenAt, step)) if (!edge.take(other)) break;
      stay[end] = edge.at + step * SKIP_MARGIN_MS;
    }
    skipped.push({ fix, candidate: { ...candidate, ticked: false }, stay });
    judgeFrom(stay.from);
  }

  function restore({ fix, candidate }: Entry): void {
    const lifted = skipped.filter(({ stay }) => dismisses(stay, fix, candidate.value));
    skipped = skipped.filter((entry) => !lifted.includes(entry));
    judgeFrom(Math.min(...lifted.map(({ stay }) => stay.from)));
  }

  for (const day of days) {
    judgeDay(day);
    await pace();
  }
  const allTicked = events;
  const notNew = [...facts.contenders[kind], ...fixes.remeasured.values()].filter((fix) => fix !== null);
  const recordBefore = judge(kind, notNew.sort(byTime), { home, stays: facts.stays }).map(entryOf).pop();
  const listed = (): Entry[] => {
    const added = events.filter(({ fix }) => isDrafted(fix)).reverse();
    return skipped.length > 0
      ? [...skipped, ...added].sort((a, b) => b.candidate.value - a.candidate.value)
      : added;
  };

  return {
    preview(): KindPreview | null {
      const candidates = listed().map(({ candidate }) => (off ? { ...candidate, ticked: false } : candidate));
      const record = (off ? recordBefore : events[events.length - 1])?.candidate ?? null;
      return candidates.length > 0 ? { kind, candidates, record } : null;
    },
    setTicked(id, ticked): void {
      if (off && !ticked) return;
      off = false;
      const entry = (ticked ? skipped : events).find(({ candidate }) => candidate.id === id);
      if (entry) (ticked ? restore : skip)(entry);
    },
    setAllTicked(ticked): void {
      [off, events, skipped] = [!ticked, allTicked, []];
    },
    skips: () =>
      off
        ? listed()
            .slice(0, 1)
            .map(({ fix }) => ({ ...stayAt(fix), wholeImport: true }))
        : skipped.map(({ stay }) => stay),
  };
}
