import type { Reading } from '@milestones/core/fixes/reading';
import type { Device } from '@milestones/test/stand-ins/device';
import { proxy } from 'valtio';

export const NOT_TRACKING =
  'The app did not notice, because it is not tracking. Finish its set-up, and allow it your location.';

const MOST_DELIVERIES = 50;
const PAUSE_MS = 100;

/** Moves the phone along a journey, which resolves to whether the app was told. */
export interface Player {
  /** From 0 to 1 while a journey plays. */
  readonly state: { progress: number | null };
  /** Sets out now, and takes the clock along. */
  live(readings: readonly (Reading & { time: number })[]): Promise<boolean>;
  /** Delivers a journey with the dates that it has, and leaves the phone where it was. */
  replay(readings: readonly Reading[]): Promise<boolean>;
  stop(): void;
}

export function createPlayer({ clock, location }: Device): Player {
  const state = proxy<Player['state']>({ progress: null });
  let stopped = false;

  async function play<R extends Reading>(
    readings: readonly R[],
    onReach?: (reading: R) => void,
  ): Promise<boolean> {
    const size = Math.ceil(readings.length / MOST_DELIVERIES);
    let told = false;
    stopped = false;
    location.state.jumps += 1;
    try {
      for (let start = 0; start < readings.length && !stopped; start += size) {
        state.progress = start / readings.length;
        const batch = readings.slice(start, start + size);
        onReach?.(batch[batch.length - 1]);
        const pause = new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
        told = (await location.travel(batch)) || told;
        await pause;
      }
      return told;
    } finally {
      state.progress = null;
    }
  }

  return {
    state,
    live: (readings) => play(readings, ({ time }) => clock.set(Math.max(time, clock.now()))),
    async replay(readings) {
      const { position } = location.state;
      const told = await play(readings);
      Object.assign(location.state, { position, jumps: location.state.jumps + 1 });
      return told;
    },
    stop: () => void (stopped = true),
  };
}
