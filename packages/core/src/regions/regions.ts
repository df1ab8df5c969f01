import type { Region, RegionLevel } from '@milestones/atlas/atlas';
import type { Spot } from '../fixes/spot';
import type { News, Undo } from '../ledger/ledger';
import type { LocalDate } from '../time/local-time';
import type { DateRange } from '../time/period';

export interface Visit {
  id: string;
  region: Region;
  /** The first visit ever. */
  spot: Spot;
}

export interface RegionCounts {
  countries: number;
  territories: number;
  /** Of 50: DC is not among them. */
  usStates: number;
  continents: number;
}

export interface RegionDays {
  region: Region;
  total: number;
  /** Newest first. */
  years: { year: number; days: number }[];
}

export interface Regions {
  /** Every level, oldest first. With a range: the regions where a counted fix lies within it. */
  visits(range?: DateRange): Promise<Visit[]>;
  /** `countRegions` of all visits, without reading their places. */
  counts(): Promise<RegionCounts>;
  remove(level: RegionLevel, code: string): Promise<Undo>;
  /** "I've been here": adds a fix by hand at the region's main town. */
  addByHand(level: RegionLevel, code: string, date: LocalDate): Promise<News & { undo: Undo }>;
  /** Local dates with a counted fix, most days first. */
  days(level: RegionLevel | 'all', range?: DateRange): Promise<RegionDays[]>;
}

/** The one source of every count on a screen, a widget or a summary. */
export function countRegions(visits: readonly { region: Region }[]): RegionCounts {
  const count = (level: RegionLevel, countedApart: boolean): number =>
    visits.filter(({ region }) => region.level === level && region.countedApart === countedApart).length;
  return {
    countries: count('country', false),
    territories: count('country', true),
    usStates: count('us_state', false),
    continents: count('continent', false),
  };
}
