import type { Facts, Position, Receipt, UncheckedPage } from '@milestones/protocol/api/sync';

/** One account on a server. A refusal rejects with a `ProblemError`, and silence with an `UnreachableError`. */
export interface Backend {
  push(position: Position, facts: Facts): Promise<Receipt>;
  pull(position: Position): Promise<UncheckedPage>;
  /** Gives the cursor at which the emptied account starts again. */
  wipe(repeat?: string): Promise<string>;
  /** Gives its `thumbUrl`. */
  putThumbnail(photoRefId: string, jpeg: Uint8Array): Promise<string>;
  getThumbnail(photoRefId: string): Promise<Uint8Array>;
}

/** No answer came. The server may or may not have done what was asked. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
}
