/** A card is drawn from one of these and from nothing else, so what they leave out cannot be shared. */
import type { Region, RegionLevel } from '@milestones/atlas/atlas';
import type { Position } from '@milestones/atlas/distance';
import type { Spot } from '../fixes/spot';
import type { ShownPhoto } from '../photos/photos';
import type { Kind } from '../records/kinds';
import type { RegionCounts } from '../regions/regions';
import type { LocalDate } from '../time/local-time';
import type { Period } from '../time/period';
import type { YearTotals } from '../year/year-review';

export type CardSubject =
  | { type: 'record'; eventId: string }
  | { type: 'regions'; level: RegionLevel; period: Period | null }
  | { type: 'year'; year: number };

export interface RecordCard {
  type: 'record';
  kind: Kind;
  current: boolean;
  date: LocalDate;
  /** Null for a record set near a home, which then has no value and no photo either. */
  spot: Spot | null;
  /** A distance is blurred, and null where it is too short for that. */
  value: number | null;
  photos: ShownPhoto[];
}

export interface RegionsCard {
  type: 'regions';
  level: RegionLevel;
  period: Period | null;
  /** By name: in order of visits or of days, home's would come first. */
  regions: Region[];
  counts: RegionCounts;
}

export interface YearCard {
  type: 'year';
  year: number;
  totals: YearTotals;
  /** By name. */
  countries: { region: Region; first: boolean }[];
  /** Where its trips were spent, but for those near a home. */
  destinations: Position[];
  photos: ShownPhoto[];
}

export type Card = RecordCard | RegionsCard | YearCard;
