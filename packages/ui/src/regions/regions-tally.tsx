import type { Region, RegionLevel } from '@milestones/atlas/atlas';
import { countRegions, type Visit } from '@milestones/core/regions/regions';
import { localDate } from '@milestones/core/time/local-time';
import type { Period } from '@milestones/core/time/period';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useFormat } from '../state/format';
import { SPACE } from '../theme/metrics';

interface Props {
  level: RegionLevel;
  period: Period | null;
  regions: readonly Region[];
  visits: readonly Visit[];
}

const COUNTS = { country: 'countries', us_state: 'usStates', continent: 'continents' } as const;

const styles = StyleSheet.create({
  line: { alignItems: 'baseline', justifyContent: 'space-between', columnGap: SPACE.md },
});

export function RegionsTally({ level, period, regions, visits }: Props): ReactElement {
  const format = useFormat();
  const count = (some: readonly { region: Region }[]): number => countRegions(some)[COUNTS[level]];
  const all = count(regions.map((region) => ({ region })));
  const firsts = count(visits.filter(({ spot }) => localDate(spot).startsWith(period ?? '')));

  function aside(): string {
    if (period) return `in ${format.period(period)}${firsts > 0 ? `, ${firsts} new` : ''}`;
    if (count(visits) === all) return 'Every one';
    if (level !== 'country' || count(visits) === 0) return `${all - count(visits)} to go`;
    return `${format.number(Math.min(99, (100 * count(visits)) / all))}% of all ${all}`;
  }

  return (
    <Stack row wrap aria-live="polite" style={styles.line}>
      <Text testID="region-count" variant="figure">
        {format.regionCounts(countRegions(visits))[level]}
      </Text>
      <Text variant="place" tone="muted">
        {aside()}
      </Text>
    </Stack>
  );
}
