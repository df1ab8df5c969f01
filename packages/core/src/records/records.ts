import type { Place } from '@milestones/atlas/atlas';
import type { Spot } from '../fixes/spot';
import type { Undo } from '../ledger/ledger';
import type { LocalTime } from '../time/local-time';
import type { DateRange, Period } from '../time/period';
import type { Kind } from './kinds';

export interface RecordEvent {
  id: string;
  kind: Kind;
  /** Degrees, metres or kilometres, signed so that more is better. */
  value: number;
  /** An `outdone` event sets no record any more, and stays for its note or photo. */
  standing: 'current' | 'past' | 'outdone';
  note: string | null;
  spot: Spot;
}

/** One rise of a kind's running best. */
export interface Step extends LocalTime {
  eventId: string;
  value: number;
}

export interface PeriodBest {
  kind: Kind;
  value: number;
  spot: Spot;
  /** Set where this fix is an event of the kind. */
  eventId: string | null;
  /** That event is the all-time record. */
  isRecord: boolean;
  /** It is beyond the all-time record, by less than the threshold. */
  beyondRecord: boolean;
}

export interface Peak {
  day: number;
  altitudeM: number;
}

export interface NextGoal {
  /** The least value that would be a new record. */
  value: number;
  /** The well-known place nearest to home (or with no home, to the record) that reaches it. */
  place: (Place & { distanceKm: number; value: number }) | null;
}

export interface Records {
  current(): Promise<Record<Kind, RecordEvent | null>>;
  /** Null if it was deleted or withdrawn, or never was. */
  get(eventId: string): Promise<RecordEvent | null>;
  /** Oldest first. */
  steps(kind: Kind): Promise<Step[]>;
  /** Blank text removes the note. */
  setNote(eventId: string, note: string): Promise<void>;
  remove(eventId: string): Promise<Undo>;
  /** The extremes among the counted fixes of some dates, records or not. */
  bests(range: DateRange): Promise<Record<Kind, PeriodBest | null>>;
  /** One of those. */
  best(kind: Kind, range: DateRange): Promise<PeriodBest | null>;
  /** The highest counted altitude of each local day that has one, oldest first. Days count from 1970. */
  peaks(range: DateRange): Promise<Peak[]>;
  /** The months that hold a counted fix, newest first. */
  months(): Promise<Period[]>;
  /** Null while the kind has no record, and where nothing on Earth could beat it. */
  next(kind: Kind): Promise<NextGoal | null>;
}
