import type { Region, RegionLevel } from '@milestones/atlas/atlas';
import { countRegions, type Visit } from '@milestones/core/regions/regions';
import { localDate } from '@milestones/core/time/local-time';
import type { Period } from '@milestones/core/time/period';
import type { ReactElement } from 'react';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useFormat } from '../state/format';

interface Props {
  level: RegionLevel;
  period: Period | null;
  regions: readonly Region[];
  visits: readonly Visit[];
}

const COUNTS = { country: 'countries', us_state: 'usStates', continent: 'continents' } as const;
const WHOLES = { country: 'the world’s countries', us_state: 'the states', continent: 'the continents' };

export function RegionsTally({ level, period, regions, visits }: Props): ReactElement {
  const format = useFormat();
  const count = (some: readonly { region: Region }[]): number => countRegions(some)[COUNTS[level]];
  const percent = (100 * count(visits)) / count(regions.map((region) => ({ region })));
  const firsts = count(visits.filter(({ spot }) => localDate(spot).startsWith(period ?? '')));
  return (
    <Stack aria-live="polite">
      <Text testID="region-count" variant="figure" centered>
        {format.regionCounts(countRegions(visits))[level]}
      </Text>
      <Text variant="place" tone="muted" centered>
        {period
          ? `in ${format.period(period)}${firsts > 0 ? `, ${format.number(firsts)} for the first time` : ''}`
          : `${format.number(percent)}% of ${WHOLES[level]}`}
      </Text>
    </Stack>
  );
}
