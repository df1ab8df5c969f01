import { buildCrashReport, crashRequest } from '@milestones/protocol/crash-report';
import { pino, type DestinationStream } from 'pino';
import manifest from '../package.json' with { type: 'json' };
import type { Settings } from './settings';

/** Nothing else writes to the log, and neither method can carry a coordinate, a code, a token or an address. */
export interface Log {
  /** `route` is the pattern, without the ids and cursors of the real path. */
  request(entry: { method: string; route: string | undefined; status: number; ms: number }): void;
  /** Also goes to Rollbar, where a token is set. */
  fault(error: unknown): void;
  /** Resolves when the reports so far have been sent or given up. */
  flush(): Promise<void>;
}

const REPORT_TIMEOUT_MS = 5000;
// When the database is down every request fails, and Rollbar need not hear of each.
const MAX_REPORTS_AT_ONCE = 5;

export function createLog(settings: Settings, output: DestinationStream, rollbarUrl: string): Log {
  const logger = pino({ level: settings.LOG_LEVEL, base: null }, output);
  const sending = new Set<Promise<void>>();

  async function send(request: RequestInit): Promise<void> {
    const signal = AbortSignal.timeout(REPORT_TIMEOUT_MS);
    const response = await fetch(rollbarUrl, { ...request, signal }).catch(() => null);
    if (!response?.ok) logger.error({ status: response?.status }, 'Rollbar did not take a report');
  }

  return {
    request: (entry) => logger.info(entry, 'request'),
    fault(error) {
      // The words of PostgreSQL's and SMTP's errors quote rows and addresses, so the log gets the report too.
      const report = buildCrashReport(error, {
        environment: 'server',
        platform: 'node',
        version: manifest.version,
      });
      logger.error(report.data.body, 'fault');
      if (!settings.ROLLBAR_TOKEN || sending.size >= MAX_REPORTS_AT_ONCE) return;
      const sent = send(crashRequest(settings.ROLLBAR_TOKEN, report)).finally(() => sending.delete(sent));
      sending.add(sent);
    },
    flush: async () => void (await Promise.all(sending)),
  };
}
