import type { Spot } from '../fixes/spot';
import type { Kind } from '../records/kinds';
import type { RecordEvent } from '../records/records';
import type { Visit } from '../regions/regions';
import type { LocalDate } from '../time/local-time';
import type { DateRange } from '../time/period';

export type Parallel =
  'Arctic Circle' | 'Tropic of Cancer' | 'Equator' | 'Tropic of Capricorn' | 'Antarctic Circle';

/** `key` is unique and stable, for lists. */
export type HistoryEntry = { key: string; date: LocalDate; spot: Spot } & (
  | {
      type: 'record';
      /** The best of its day. */ event: RecordEvent;
      /** With it, how many are folded. */ count: number;
    }
  | { type: 'visit'; visit: Visit }
  | { type: 'crossing'; parallel: Parallel }
);

/** A kind leaves out visits and crossings. */
export interface HistoryFilter extends DateRange {
  kind?: Kind;
}

export interface HistoryPage {
  entries: HistoryEntry[];
  /** The `to` that gives the next page, or null after the last. */
  next: LocalDate | null;
}

export interface History {
  /** Newest first by when the user was there, in whole days: about `limit` entries, or with none, all. */
  list(filter: HistoryFilter, limit?: number): Promise<HistoryPage>;
  /** The events that one entry folds, newest first. */
  unfold(kind: Kind, date: LocalDate): Promise<RecordEvent[]>;
}
