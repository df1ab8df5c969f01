import { buildCrashReport, crashRequest, type CrashContext } from '@milestones/protocol/crash-report';
import type { Clock } from '../ports/clock';
import type { Network } from '../ports/network';

/** A crashing app waits this long for its report, at most. */
const TIMEOUT_MS = 3_000;
const MOST_REPORTS_PER_RUN = 20;

export interface CrashReportOptions {
  url: string;
  /** Without one, nothing is ever sent. */
  token: string | null;
  context: CrashContext;
  /** The user's switch. If it cannot be read, the answer is no. */
  isAllowed(): Promise<boolean>;
}

/** Resolves once the report is out or given up, and never rejects. */
export type SendCrashReport = (error: unknown) => Promise<void>;

/** Sends each distinct fault once while the app runs. Nothing is kept to be sent later. */
export function createCrashReports(
  { clock, network }: { clock: Clock; network: Network },
  options: CrashReportOptions,
): SendCrashReport {
  const sent = new Set<string>();

  async function post(token: string, error: unknown, signal: AbortSignal): Promise<void> {
    if (!(await options.isAllowed())) return;
    const report = buildCrashReport(error, options.context);
    const fault = JSON.stringify(report);
    if (sent.has(fault) || sent.size >= MOST_REPORTS_PER_RUN) return;
    sent.add(fault);
    await network.fetch(options.url, { ...crashRequest(token, report), signal });
  }

  return (error) =>
    new Promise((resolve) => {
      if (options.token === null) return resolve();
      const request = new AbortController();
      const cancelTimeout = clock.after(TIMEOUT_MS, () => {
        request.abort();
        resolve();
      });
      const finish = (): void => {
        cancelTimeout();
        resolve();
      };
      // A failure to report has nowhere to be reported.
      post(options.token, error, request.signal).then(finish, finish);
    });
}
