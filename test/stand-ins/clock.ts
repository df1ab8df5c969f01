import type { Clock } from '@milestones/core/ports/clock';
import { proxy } from 'valtio/vanilla';
import { createListeners } from './listeners';

export interface ClockState {
  /** The time at which it stands, or null while it runs with real time. */
  stoppedAt: number | null;
  /** How far ahead of real time it runs. */
  aheadMs: number;
  timeZone: string;
}

export interface ClockStandIn extends Clock {
  readonly state: Readonly<ClockState>;
  /** Lets time pass. Each timer that falls due fires in turn, with the clock at its own time. */
  advance(ms: number): void;
  /** A later time is reached as by `advance`. An earlier one leaves every timer its remaining delay. */
  set(time: number): void;
  setRunning(running: boolean): void;
  setTimeZone(timeZone: string): void;
  /** Called after the time or the zone was changed by hand. */
  onAdjust(listener: () => void): () => void;
}

// setTimeout fires at once on a delay that does not fit 32 bits.
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

/** By default it stands at noon UTC on 15 June 2027. */
export function createClock(initial: Partial<ClockState> = {}): ClockStandIn {
  const state = proxy<ClockState>({
    stoppedAt: Date.UTC(2027, 5, 15, 12),
    aheadMs: 0,
    timeZone: 'UTC',
    ...initial,
  });
  const adjustments = createListeners();
  let timers: { due: number; callback: () => void }[] = [];
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const now = (): number => state.stoppedAt ?? Date.now() + state.aheadMs;

  function moveTo(time: number): void {
    if (state.stoppedAt === null) state.aheadMs = time - Date.now();
    else state.stoppedAt = time;
  }

  function waitForNextTimer(): void {
    clearTimeout(timeout);
    if (state.stoppedAt !== null || timers.length === 0) return;
    timeout = setTimeout(() => runUntil(now()), Math.min(timers[0].due - now(), LONGEST_TIMEOUT_MS));
  }

  function runUntil(time: number): void {
    while (timers.length > 0 && timers[0].due <= time) {
      const [{ due, callback }] = timers.splice(0, 1);
      if (due > now()) moveTo(due);
      callback();
    }
    if (time > now()) moveTo(time);
    waitForNextTimer();
  }

  function advance(ms: number): void {
    const time = now() + ms;
    if (ms < 0) {
      timers.forEach((timer) => (timer.due += ms));
      moveTo(time);
    }
    runUntil(time);
    adjustments.emit();
  }

  return {
    state,
    now,
    timeZone: () => state.timeZone,
    after(delayMs, callback) {
      const timer = { due: now() + delayMs, callback };
      timers = [...timers, timer].sort((a, b) => a.due - b.due);
      waitForNextTimer();
      return () => {
        timers = timers.filter((other) => other !== timer);
        waitForNextTimer();
      };
    },
    advance,
    set: (time) => advance(time - now()),
    setRunning(running) {
      const time = now();
      state.stoppedAt = running ? null : time;
      moveTo(time);
      waitForNextTimer();
    },
    setTimeZone(timeZone) {
      state.timeZone = timeZone;
      adjustments.emit();
    },
    onAdjust: adjustments.add,
  };
}
