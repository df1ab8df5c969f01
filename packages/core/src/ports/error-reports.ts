export interface ErrorReports {
  /** Takes a fault that no caller can handle. Never throws. */
  report(error: unknown): void;
}
