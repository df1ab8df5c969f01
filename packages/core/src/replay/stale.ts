import { FOREVER } from '../fixes/counted';
import { answersToSpeedRules } from '../fixes/vet';
import type { FixRow } from '../storage/fix-rows';
import { DAY_MS } from '../time/local-time';

/** Times, both included. */
export interface Stretch {
  from: number;
  to: number;
}

export const ALL_TIME: Stretch = { from: -FOREVER, to: FOREVER };

// Going over a few untouched days costs less than starting on another stretch.
const JOINED_GAP_MS = 3 * DAY_MS;
// An import scattered over years is gone over in one sweep, rather than in hundreds of round trips.
const SCATTERED = { stretches: 100, gapMs: 60 * DAY_MS };

function extend(stretches: Stretch[], from: number, to: number, gapMs = JOINED_GAP_MS): void {
  const last = stretches[stretches.length - 1];
  if (last && from <= last.to + gapMs && to >= last.from - gapMs) {
    last.from = Math.min(last.from, from);
    last.to = Math.max(last.to, to);
  } else {
    stretches.push({ from, to });
  }
}

/** In order, and apart from each other. */
export function joined(stretches: readonly Stretch[]): Stretch[] {
  const result: Stretch[] = [];
  const gapMs = stretches.length > SCATTERED.stretches ? SCATTERED.gapMs : JOINED_GAP_MS;
  for (const { from, to } of [...stretches].sort((a, b) => a.from - b.from)) extend(result, from, to, gapMs);
  return result;
}

/** What one write has put out of date. */
export class Stale {
  /** Where a track gained or lost fixes, so that their neighbours need vetting again. */
  readonly tracks = new Map<string, Stretch[]>();
  /** Where the counted fixes, or what they are worth, changed. */
  readonly fixes: Stretch[] = [];
  /** Events whose dismissal was made, changed or undone. */
  readonly dismissedEvents = new Set<string>();
  dismissedVisits = false;

  touch(time: number): void {
    extend(this.fixes, time, time);
  }

  touchFix({ taken_at: time, source, track }: Pick<FixRow, 'taken_at' | 'source' | 'track'>): void {
    this.touch(time);
    if (!answersToSpeedRules(source)) return;
    let stretches = this.tracks.get(track);
    if (!stretches) this.tracks.set(track, (stretches = []));
    extend(stretches, time, time);
  }

  touchAll(): void {
    extend(this.fixes, ALL_TIME.from, ALL_TIME.to);
  }
}
