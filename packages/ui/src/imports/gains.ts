import type { Gains } from '@milestones/core/imports/imports';
import { countRegions } from '@milestones/core/regions/regions';
import type { Format } from '@milestones/core/text/format';
import { listOf } from '@milestones/core/text/list';

/** "5 records, 8 countries and 4 continents". Empty with none. */
export function describeGains({ records, regions }: Gains, format: Format): string {
  const { countries, territories, usStates, continents } = countRegions(regions);
  const counts: Parameters<Format['count']>[] = [
    [records.length, 'record'],
    [countries, 'country', 'countries'],
    [territories, 'territory', 'territories'],
    [usStates, 'US state'],
    [continents, 'continent'],
  ];
  return listOf(counts.filter(([count]) => count > 0).map((count) => format.count(...count)));
}
