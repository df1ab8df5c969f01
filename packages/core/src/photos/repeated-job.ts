import type { ErrorReports } from '../ports/error-reports';

/** Work that nobody waits for, and of which one run at a time is enough. */
export interface RepeatedJob {
  /** Starts a run. Any number of requests during a run give one more after it. */
  request(): void;
  /** Aborts the run under way, and drops any that was requested. */
  cancel(): Promise<void>;
  settled(): Promise<void>;
}

export function createRepeatedJob(
  work: (signal: AbortSignal) => Promise<void>,
  errors: ErrorReports,
): RepeatedJob {
  let running: Promise<void> | null = null;
  let requested = false;
  let controller = new AbortController();

  async function runWhileRequested(): Promise<void> {
    while (requested) {
      requested = false;
      const { signal } = (controller = new AbortController());
      await work(signal).catch((error: unknown) => signal.aborted || errors.report(error));
    }
    running = null;
  }

  return {
    request() {
      requested = true;
      running ??= runWhileRequested();
    },
    async cancel() {
      requested = false;
      controller.abort();
      await running;
    },
    settled: async () => running ?? undefined,
  };
}
