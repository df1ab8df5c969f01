import type { SendCrashReport } from '@milestones/core/crashes/crash-reports';
import type { ErrorReports } from '@milestones/core/ports/error-reports';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, rejection: unknown): void;
  }): void;
}

/** The id of a fix encodes its position. */
const IDS = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Also takes over uncaught errors and rejections, for the rest of the app's run. */
export function installErrorReports(send: SendCrashReport): ErrorReports {
  function report(error: unknown): void {
    const text = error instanceof Error ? (error.stack ?? error.message) : `Thrown ${typeof error}`;
    console.error(text.replace(IDS, '<id>'));
    void send(error);
  }

  const handleAsUsual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    // The usual handler ends the process, so the report has to be out first.
    void send(error).then(() => handleAsUsual(error, isFatal));
  });

  // React Native tracks rejections only in development.
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, rejection) => report(rejection),
  });

  return { report };
}
