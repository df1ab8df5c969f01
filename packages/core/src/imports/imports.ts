import type { Region } from '@milestones/atlas/atlas';
import type { MarkValue } from '@milestones/protocol/marks';
import type { Reading, Refusal } from '../fixes/reading';
import type { ImportRemoval, Undo, WriteOptions } from '../ledger/ledger';
import type { Kind } from '../records/kinds';
import type { LocalTime } from '../time/local-time';
import type { DateRange } from '../time/period';

/** Why something that was read sets no record, visit or day. */
export type SetAsideReason = Refusal | 'unreadable' | 'spike' | 'airborne';

export interface Progress {
  /** What is going on, for the user: "Scanning photos". Time left is estimated anew for each step. */
  step: string;
  done: number;
  total: number;
  /** With a unit the screen says "120 of 4,000 photos", and without one a percentage. */
  unit?: string;
}

export interface DraftOptions {
  onProgress?: (progress: Progress) => void;
  /** Aborting rejects the call. Nothing has changed by then. */
  signal?: AbortSignal;
}

/** Where a source puts what it reads, in any order. */
export interface Stage {
  /**
   * Gives the reason where the reading is no fix. Of two readings of one fix the better is kept.
   * @param track Tells apart the devices within the import, since speeds are measured within each.
   */
  add(reading: Reading, track?: string): Refusal | null;
  /** Counts what never became a reading. */
  setAside(reason: SetAsideReason, count?: number): void;
  /** Tells the user about a file that could not be used. */
  leaveOut(why: string): void;
  /** Marks the track's readings strictly between two times as a flight, whenever they are added. */
  flight(from: number, to: number, track?: string): void;
  /** If `work` rejects, the tracks that it began and all that it counted are taken back. */
  attempt<T>(work: () => Promise<T>): Promise<T>;
  /** Cheap: the screen is told a few times a second. */
  progress: (progress: Progress) => void;
  /** Await it every few milliseconds of work. It lets the screen draw when that is due, and rejects after Cancel. */
  pace: () => Promise<void>;
}

export interface ImportSource {
  /** Only files are thinned, and answer to the speed rules. */
  source: 'photo' | 'file';
  /** Names the import among past ones. */
  label: string;
  /** May resolve to remarks for the user, which the review and the result show. */
  read(stage: Stage): Promise<string[] | void>;
}

export interface Report {
  source: ImportSource['source'];
  /** Read with a position and a time, before any other rule. */
  points: number;
  setAside: Partial<Record<SetAsideReason, number>>;
  /** The fixes that Import adds: what is left after thinning, less those already in the history. */
  newFixes: number;
  /** Fixes in the history of which the import has a better measurement. */
  betterFixes: number;
  /** The dates of the first and last fix read. Null with none. */
  span: Required<DateRange> | null;
  remarks: string[];
  /** Why each file that could not be used was left out. */
  leftOut: string[];
}

export interface CandidateFix extends LocalTime {
  fixId: string;
  lat: number;
  lon: number;
}

export interface RecordCandidate extends CandidateFix {
  /** The id of the event. */
  id: string;
  kind: Kind;
  value: number;
  ticked: boolean;
}

export interface RegionCandidate extends CandidateFix {
  /** The id of the visit. */
  id: string;
  region: Region;
  ticked: boolean;
}

export type Candidate = RecordCandidate | RegionCandidate;

export interface KindPreview {
  kind: Kind;
  /** The events that the import adds, and those unticked, best first. Never empty. */
  candidates: RecordCandidate[];
  /** What holds the record after Import: a candidate, an event from before, or nothing. */
  record: (CandidateFix & { id: string; value: number }) | null;
}

/** Exactly what Import would give. */
export interface Preview {
  records: KindPreview[];
  /** Regions with no visit so far: countries, US states, then continents, each oldest first. */
  regions: RegionCandidate[];
}

export interface Gains {
  /** At most one of each kind: the one that holds the record. */
  records: RecordCandidate[];
  regions: RegionCandidate[];
}

export interface ImportResult extends Gains {
  /** Null where no fix was new, so that there is nothing to undo. */
  importId: string | null;
  report: Report;
}

/** An import that has been read and waits, in memory, for the user's word. Dropping it is all that Cancel takes. */
export interface Draft {
  readonly report: Report;
  preview(): Preview;
  setTicked(candidate: Candidate, ticked: boolean): Preview;
  setAllTicked(ticked: boolean): Preview;
  /** All or nothing, with no notification. After a failure it can be tried again. */
  commit(options?: WriteOptions): Promise<ImportResult>;
}

export type PastImport = MarkValue<'imports', 'summary'> & { id: string };

/** A candidate that was left unticked, and so stays out of later imports. */
export type SkippedItem =
  ({ id: string; kind: Kind; value: number } & CandidateFix) | { id: string; region: Region };

export interface Imports {
  /** Reads a source, and changes nothing. Input that the user can put right rejects with an `InputError`. */
  draft(source: ImportSource, options?: DraftOptions): Promise<Draft>;
  /** Newest first. */
  past(): Promise<PastImport[]>;
  /** Removes the fixes that the import added, with the exceptions that `ImportRemoval` counts. */
  undo(importId: string, options?: WriteOptions): Promise<ImportRemoval>;
  skipped(): Promise<SkippedItem[]>;
  /** Lets a skipped item count after all. */
  include(item: SkippedItem): Promise<Undo>;
}
