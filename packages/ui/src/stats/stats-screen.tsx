import { ALL_KINDS } from '@milestones/core/records/kinds';
import { countRegions } from '@milestones/core/regions/regions';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Afterwards } from '../components/afterwards';
import { EmptyState } from '../components/empty-state';
import { FirstSteps } from '../components/first-steps';
import { Loaded } from '../components/loaded';
import { Screen } from '../components/screen';
import { useRead } from '../state/read';
import { SPACE } from '../theme/metrics';
import { YearLinks } from '../year/year-links';
import { AltitudeChart } from './altitude-chart';
import { CountriesChart } from './countries-chart';
import { KindChart } from './kind-chart';
import { ReachChart } from './reach-chart';

const styles = StyleSheet.create({ cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.lg } });

export function StatsScreen(): ReactElement {
  const read = useRead(['stats'], async ({ records, regions, ports }) => {
    const [current, visits, kinds] = await Promise.all([
      records.current(),
      regions.visits(),
      Promise.all(ALL_KINDS.map(async (kind) => ({ kind, steps: await records.steps(kind) }))),
    ]);
    return {
      now: ports.clock.now(),
      current,
      firsts: visits.filter((visit) => countRegions([visit]).countries > 0),
      kinds: kinds.filter(({ steps }) => steps.length > 0),
    };
  });
  return (
    <Screen title="Stats">
      {!!read.data?.kinds.length && <YearLinks />}
      <Loaded read={read}>
        {({ now, current, firsts, kinds }) =>
          kinds.length === 0 ? (
            <EmptyState icon={ChartLine} title="Travel or import photos to see charts">
              <FirstSteps />
            </EmptyState>
          ) : (
            <View style={styles.cards}>
              <ReachChart current={current} />
              {firsts.length > 0 && <CountriesChart firsts={firsts} now={now} />}
              <AltitudeChart now={now} />
              <Afterwards>
                {kinds.map(({ kind, steps }) => (
                  <KindChart key={kind} kind={kind} steps={steps} current={current[kind]} now={now} />
                ))}
              </Afterwards>
            </View>
          )
        }
      </Loaded>
    </Screen>
  );
}
