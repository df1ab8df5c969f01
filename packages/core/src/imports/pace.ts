import type { Clock } from '../ports/clock';

/** Work goes on for this long between two turns of the screen. */
const SLICE_MS = 20;

export type Pace = () => Promise<void>;

export function stopIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Error('Cancelled');
}

/**
 * For a long job to await every few milliseconds. It lets the screen draw when that is due, and rejects once
 * `signal` is aborted.
 */
export function createPace(clock: Clock, signal?: AbortSignal): Pace {
  let resumedAt = clock.now();
  // Shared, so that tasks which overlap do not take a slice each.
  let pause: Promise<void> | null = null;

  async function rest(): Promise<void> {
    await new Promise<void>((resolve) => clock.after(0, resolve));
    resumedAt = clock.now();
    pause = null;
  }

  return async () => {
    if (Math.abs(clock.now() - resumedAt) >= SLICE_MS) await (pause ??= rest());
    stopIfCancelled(signal);
  };
}

/** Goes through the numbers below `count`, with a `pace` after every few. */
export async function eachPaced(count: number, pace: Pace, visit: (index: number) => void): Promise<void> {
  for (let start = 0; start < count; start += 512) {
    visitAll(start, Math.min(count, start + 512), visit);
    await pace();
  }
}

function visitAll(start: number, end: number, visit: (index: number) => void): void {
  for (let index = start; index < end; index++) visit(index);
}
