import type { Journal } from '../journal';
import type { PhotoSubject } from '../photos/cover';
import { eventsOfRows } from '../records/read-events';
import type { RecordEvent } from '../records/records';
import { countRegions } from '../regions/regions';
import { daysOf } from '../replay/spans';
import { reading } from '../settings/account-settings';
import { rangeOfPeriod } from '../time/period';
import type { Trip } from '../trips/trips';
import { albumSubjects } from './album';
import { readHighlights } from './highlights';
import { recordsSetIn } from './records-set';
import { readRegionsTravelled, type RegionsTravelled } from './regions-travelled';

export interface YearTotals {
  countries: number;
  trips: number;
  daysAway: number;
  records: number;
}

export interface YearReview extends RegionsTravelled {
  year: number;
  totals: YearTotals;
  /** The best event of each kind that the year set. */
  records: RecordEvent[];
  /** Oldest first. One over New Year belongs to both years. */
  trips: Trip[];
  /** Where to look for the year's photos, the best first: its records, then days of its trips. */
  photoSubjects: PhotoSubject[];
}

/** More than are shown, since some may have left the library. */
const MOST_HIGHLIGHTS = 24;

/** The years that hold a counted fix, newest first. */
export async function readYears({ records }: Journal): Promise<number[]> {
  return [...new Set((await records.months()).map((month) => Number(month.slice(0, 4))))];
}

/** Goes by the local date of each place. Null for a year with nothing in it. */
export async function readYearReview(journal: Journal, year: number): Promise<YearReview | null> {
  const range = rangeOfPeriod(String(year));
  const regions = await readRegionsTravelled(journal.regions, range);
  const trips = (await journal.trips.list(range)).reverse();
  const records = await reading(journal.ledger.db, async (scope) =>
    eventsOfRows(scope, journal.atlas.places, await recordsSetIn(scope.db, daysOf(range))),
  );
  if (regions.countries.length + trips.length + records.length === 0) return null;
  const highlights = (await readHighlights(journal, range)).slice(0, MOST_HIGHLIGHTS);
  return {
    ...regions,
    year,
    records,
    trips,
    totals: {
      countries: countRegions(regions.countries).countries,
      trips: trips.length,
      daysAway: await journal.trips.daysAway(range),
      records: records.length,
    },
    photoSubjects: await albumSubjects(journal.ledger.db, records, highlights),
  };
}
