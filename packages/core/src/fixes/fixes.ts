import type { LocalDate } from '../time/local-time';
import type { News, Undo } from '../ledger/ledger';
import type { Spot } from './spot';

export interface ManualEntry {
  lat: number;
  lon: number;
  /** Today is stamped now, and another day at local noon. */
  date: LocalDate;
  altitudeM?: number | null;
  /** The name that the user picked, where the atlas might call the spot something else. */
  placeName?: string;
}

/** Only the fields present change. A null name goes back to the atlas's; a null altitude means none. */
export interface Correction {
  placeName?: string | null;
  date?: LocalDate;
  altitudeM?: number | null;
}

export interface SetAsideFix extends Spot {
  /** `never` is the user's "I was never here". */
  reason: 'spike' | 'airborne' | 'never';
}

/** Bad input rejects with an `InputError`, and changes nothing. */
export interface Fixes {
  addByHand(entry: ManualEntry): Promise<News & { fixId: string; undo: Undo }>;
  get(fixId: string): Promise<Spot | null>;
  correct(fixId: string, correction: Correction): Promise<void>;
  /** Sets the fix aside for every kind and region. */
  neverHere(fixId: string): Promise<Undo>;
  countAnyway(fixId: string): Promise<Undo>;
  /** Newest first. */
  setAside(page: { offset: number; limit: number }): Promise<{ total: number; fixes: SetAsideFix[] }>;
  /** Every counted fix, oldest first, a page at a time. Only those that were ever shown have a name. */
  eachCounted(take: (page: (Spot & { track: string })[]) => Promise<void>): Promise<void>;
}
