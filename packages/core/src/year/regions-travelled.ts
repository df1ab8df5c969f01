import type { Region } from '@milestones/atlas/atlas';
import type { Regions } from '../regions/regions';
import { localDate } from '../time/local-time';
import type { DateRange } from '../time/period';

export interface CountryTravelled {
  region: Region;
  days: number;
  /** The first visit ever lies within the range. */
  first: boolean;
}

export interface RegionsTravelled {
  /** Most days first. */
  countries: CountryTravelled[];
  /** The states and continents first visited within the range, oldest first. */
  otherFirsts: Region[];
}

export async function readRegionsTravelled(
  regions: Regions,
  range: Required<DateRange>,
): Promise<RegionsTravelled> {
  const firsts = (await regions.visits())
    .filter(({ spot }) => localDate(spot) >= range.from && localDate(spot) <= range.to)
    .map(({ region }) => region);
  const firstCountries = firsts.filter(({ level }) => level === 'country');
  return {
    countries: (await regions.days('country', range)).map(({ region, total }) => ({
      region,
      days: total,
      first: firstCountries.some(({ code }) => code === region.code),
    })),
    otherFirsts: firsts.filter(({ level }) => level !== 'country'),
  };
}
