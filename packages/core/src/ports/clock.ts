export interface Clock {
  /** Milliseconds since 1970 by the device's clock, which may be wrong and may go back. */
  now(): number;
  /** The device's IANA zone at this moment. */
  timeZone(): string;
  /** Calls back once, if the app is still running then. Returns a function that cancels. */
  after(delayMs: number, callback: () => void): () => void;
}
