import type { Visit } from '@milestones/core/regions/regions';
import Earth from 'lucide-react-native/icons/earth';
import { useMemo, type ReactElement } from 'react';
import { useNav } from '../navigation/routes';
import { useFormat } from '../state/format';
import { useColors } from '../theme/theme';
import { ChartCard } from './chart-card';
import { ReadingChart, useSelection } from './reading-chart';

/** `firsts` are the visits that each added one to the count of countries: one or more, oldest first. */
export function CountriesChart({ firsts, now }: { firsts: readonly Visit[]; now: number }): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const navigation = useNav();
  const [selected, onSelect] = useSelection(firsts, firsts.length - 1);
  const { region, spot } = firsts[selected];
  const series = useMemo(
    () => ({
      shape: 'steps' as const,
      samples: firsts.map((visit, index) => ({ time: visit.spot.takenAt, value: index + 1 })),
      to: now,
      fromZero: true,
      // Any less, and there would be ticks for half a country.
      leastSpan: 4,
      label: (tick: number) => format.number(tick),
    }),
    [firsts, format, now],
  );
  const countries = (count: number): string => format.count(count, 'country', 'countries');
  return (
    <ChartCard
      testID="chart-countries"
      title="Countries over time"
      badge={<Earth size={22} strokeWidth={1.75} color={colors.accent} />}
    >
      <ReadingChart
        {...{ series, selected, onSelect }}
        color={colors.accent}
        noun="country"
        summary={`${countries(firsts.length)} since ${format.date(firsts[0].spot)}`}
        reading={{ figure: countries(selected + 1), date: format.date(spot), place: region.name }}
        onOpen={() =>
          navigation.popTo('Tabs', { screen: 'Regions', params: { level: 'country', code: region.code } })
        }
      />
    </ChartCard>
  );
}
