import type { ErrorReports } from '@milestones/core/ports/error-reports';
import { createListeners } from './listeners';

export interface ErrorReportsStandIn extends ErrorReports {
  readonly reported: unknown[];
  onReport(listener: (error: unknown) => void): () => void;
}

export function createErrorReports(): ErrorReportsStandIn {
  const reported: unknown[] = [];
  const reports = createListeners<unknown>();
  return {
    reported,
    report(error) {
      reported.push(error);
      reports.emit(error);
    },
    onReport: reports.add,
  };
}
