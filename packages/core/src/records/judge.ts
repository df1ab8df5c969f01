import type { Position } from '@milestones/atlas/distance';
import type { JudgedFix } from '../fixes/counted';
import { KINDS, beats, type Kind } from './kinds';
import { dismisses, type Stay } from './stay';

export interface Judging {
  home: Position | null;
  stays: readonly Stay[];
}

export interface Valued<F> {
  fix: F;
  value: number;
}

export const isDismissed = (stays: readonly Stay[], kind: Kind, fix: JudgedFix, value: number): boolean =>
  stays.some((stay) => stay.kind === kind && dismisses(stay, fix, value));

/** The record rule over counted fixes in (time, id) order: those that set a record, starting from `best`. */
export function judge<F extends JudgedFix>(
  kind: Kind,
  fixes: readonly F[],
  { home, stays }: Judging,
  best = -Infinity,
): Valued<F>[] {
  const rules = KINDS[kind];
  const events: Valued<F>[] = [];
  let record = best;
  for (const fix of fixes) {
    const value = rules.value(fix.lat, fix.lon, fix.altitudeM, home);
    if (!beats(value, record, rules.threshold(fix.thresholds)) || isDismissed(stays, kind, fix, value))
      continue;
    events.push({ fix, value });
    record = value;
  }
  return events;
}
