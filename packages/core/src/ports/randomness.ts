export interface Randomness {
  /** A version 4 UUID in lower case. */
  uuid(): string;
}
