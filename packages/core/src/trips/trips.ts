import type { Position } from '@milestones/atlas/distance';
import type { Spot } from '../fixes/spot';
import type { RecordEvent } from '../records/records';
import type { LocalDate } from '../time/local-time';
import type { DateRange } from '../time/period';

export interface Trip {
  id: string;
  /** The user's, or else made from its places. */
  name: string;
  renamed: boolean;
  from: LocalDate;
  to: LocalDate;
  /** In the order first entered. */
  countries: string[];
  /** Where most of it was spent. */
  centre: Position;
}

export interface TripDetail extends Trip {
  /** At most a few hundred positions, none within 100 km of the home of the time. */
  route: Position[];
  /** The best event of each kind that it set. */
  records: RecordEvent[];
  /** Fixes read from photos, spread over the trip: two dozen at most. */
  photoSpots: Spot[];
}

export interface Trips {
  /** Those that touch the range, newest first. There are none without a home. */
  list(range?: DateRange): Promise<Trip[]>;
  get(tripId: string): Promise<TripDetail | null>;
  /** Blank text goes back to the name made from its places. */
  rename(tripId: string, name: string): Promise<void>;
  /** Dates within the range that lie in a trip. */
  daysAway(range: DateRange): Promise<number>;
}
