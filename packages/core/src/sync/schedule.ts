import { oneAtATime } from '../one-at-a-time';
import type { Clock } from '../ports/clock';
import type { Network } from '../ports/network';
import type { System } from '../ports/system';

const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 30 * 60_000;
const WHILE_OPEN_MS = 30_000;

/** `skipped`: there was nobody signed in, or the attempt was called off. */
export type Outcome = 'done' | 'failed' | 'skipped';

export interface Schedule {
  /** Resolves after an attempt that began after this call. */
  run(): Promise<void>;
  isBackingOff(): boolean;
  /** Calls off the attempt in hand, does the work with none running, then starts another. */
  interrupt<T>(work: () => Promise<T>): Promise<T>;
  stop(): Promise<void>;
}

/** Decides when to sync, and keeps attempts from overlapping. `attempt` must not reject. */
export function startSchedule(
  { clock, network, system }: { clock: Clock; network: Network; system: System },
  attempt: (signal: AbortSignal) => Promise<Outcome>,
): Schedule {
  const inTurn = oneAtATime(<T>(work: () => Promise<T>) => work());
  let waiting: Promise<void> | null = null;
  let controller = new AbortController();
  let cancelTimer: (() => void) | undefined;
  let failures = 0;
  let stopped = false;

  function plan(outcome: Outcome): void {
    failures = outcome === 'failed' ? failures + 1 : 0;
    if (outcome === 'failed') {
      cancelTimer = clock.after(
        Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS),
        () => void run(),
      );
    } else if (outcome === 'done' && system.isForeground()) {
      cancelTimer = clock.after(WHILE_OPEN_MS, () => void (system.isForeground() && run()));
    }
  }

  function run(): Promise<void> {
    const { signal } = controller;
    return (waiting ??= inTurn(async () => {
      if (signal.aborted || stopped) return;
      waiting = null;
      cancelTimer?.();
      const outcome = await attempt(signal);
      if (!stopped) plan(outcome);
    }));
  }

  function interrupt<T>(work: () => Promise<T>): Promise<T> {
    controller.abort();
    controller = new AbortController();
    waiting = null;
    const result = inTurn(work);
    void run();
    return result;
  }

  const subscriptions = [
    // Losing the connection is worth an attempt too: it fails at once, and the status says so.
    network.onChange(() => {
      failures = 0;
      void run();
    }),
    system.onForegroundChange((foreground) => void (foreground && run())),
  ];
  if (system.isForeground()) void run();

  return {
    run,
    interrupt,
    isBackingOff: () => failures > 0,
    async stop() {
      stopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelTimer?.();
      controller.abort();
      await inTurn(() => Promise.resolve());
    },
  };
}
