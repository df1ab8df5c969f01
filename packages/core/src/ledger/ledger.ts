import type { Region } from '@milestones/atlas/atlas';
import type { Fix, Measurement, Source } from '@milestones/protocol/fix';
import type { Entity, Field, Mark, MarkValue } from '@milestones/protocol/marks';
import type { Stamp } from '@milestones/protocol/stamp';
import type { Kind } from '../records/kinds';
import type { Database } from '../storage/schema';

export type Undo = () => Promise<void>;

/** What a write brought about. */
export interface News {
  /** Kinds whose record rose, with the event that now holds it. `first` where the kind had none before it. */
  records: { kind: Kind; eventId: string; first: boolean }[];
  /** Regions that had no visit before, with the fix of the visit. */
  regions: { region: Region; fixId: string }[];
}

export interface Origin {
  source: Source;
  track: string;
  importId: string | null;
}

/** The numbers of fixes of an undone import, by outcome. */
export interface ImportRemoval {
  removedCount: number;
  /** Not removed, because an event of theirs has a note or an attached photo. */
  keptCount: number;
  /** Not removed, because another active origin also added them. */
  sharedCount: number;
}

/** One open transaction. Use its `db` for every query inside it: the ledger's would wait for ever. */
export interface Write {
  readonly db: Database;
  /** Later than every stamp that this device has made or seen. */
  stamp(): Stamp;
  /**
   * Adds what `admit` let through, under the thresholds in force, and gives the number that were new.
   * A fix that is already there keeps its origin and takes the better measurement.
   */
  addFixes(measurements: readonly Measurement[], origin: Origin): Promise<number>;
  /** Tombstones an import's summary and the fixes that it added, with the exceptions that `ImportRemoval` counts. */
  removeImport(importId: string): Promise<ImportRemoval>;
  /** Rejects with an `InputError` on a value that the server would refuse. */
  setMark<E extends Entity, F extends Field<E>>(
    entity: E,
    id: string,
    field: F,
    value: MarkValue<E, F> | null,
  ): Promise<void>;
  /**
   * Joins stamped facts from elsewhere with those here. With `queue`, what changes waits to be pushed, as for a
   * backup file. Without it, a row stays queued only if it was queued and still holds something more.
   * `writtenAt` is the local write time of the rows that `queue` queues, and defaults to the current time.
   */
  merge(
    facts: { fixes?: readonly Fix[]; marks?: readonly Mark[] },
    options: { queue: boolean; writtenAt?: number },
  ): Promise<void>;
  /** Restores or deletes merged fixes by their origins. Call it after the last `merge` of a pull or a backup. */
  reconcileOrigins(): Promise<void>;
  /**
   * Deletes every fact without a tombstone, except for queued rows whose write time is later than `keepWrittenAfter`.
   * Also deletes the superseded writes and the state of origin reconciliation.
   */
  erase(options?: { keepWrittenAfter: number }): Promise<void>;
}

export interface WriteOptions {
  /** How far the replay that follows the work has come, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rolls the whole write back. */
  signal?: AbortSignal;
  /** Runs after the commit and before the listeners, for what cannot wait for them. Its errors are reported. */
  onCommit?: (news: News) => Promise<void>;
}

export interface Change {
  /** Facts changed, and with them perhaps anything derived. Otherwise only this device's own state did. */
  facts: boolean;
  /** Some of them wait to be pushed. */
  queued: boolean;
  /** The entities whose marks changed. */
  marks: Set<Entity>;
  /** `erase` ran: whoever keeps anything about the facts drops what has no fact behind it any more. */
  erased: boolean;
}

/** The only way that facts change. Whatever follows from them is brought up to date in the same transaction. */
export interface Ledger {
  /** For reads, and for tables that hold no facts. */
  readonly db: Database;
  readonly deviceId: string;
  /** All or nothing, one at a time. */
  write<T>(work: (write: Write) => Promise<T>, options?: WriteOptions): Promise<{ result: T; news: News }>;
  /** Called after each commit. The writer does not wait for listeners, and their errors are reported. */
  subscribe(listener: (change: Change) => void | Promise<void>): () => void;
  /** Tells listeners that state outside the facts changed, so that screens read again. */
  announce(): void;
  /** Like `announce`, for when the listeners are all there. It repeats an erasure that a kill kept from them. */
  catchUp(): Promise<void>;
  /** Resolves when the listeners' work so far is done. A background wake waits for this. */
  settled(): Promise<void>;
}
