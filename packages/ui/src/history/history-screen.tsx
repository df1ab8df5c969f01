import { ALL_KINDS, KINDS, type Kind } from '@milestones/core/records/kinds';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { FirstSteps } from '../components/first-steps';
import { KindBadge } from '../components/kind-badge';
import { Screen } from '../components/screen';
import { Segmented } from '../components/segmented';
import { Select } from '../components/select';
import { Stack } from '../components/stack';
import { TimeFrameFilter, useRangeOf } from '../components/time-frame-filter';
import type { ScreenProps } from '../navigation/routes';
import { SPACE } from '../theme/metrics';
import { TripList } from '../trips/trip-list';
import { MilestoneList } from './milestone-list';

const VIEWS = [
  { value: 'milestones', label: 'Milestones' },
  { value: 'trips', label: 'Trips' },
] as const;

const KIND_OPTIONS = [
  { value: 'all' as const, label: 'All kinds' },
  ...ALL_KINDS.map((kind) => ({
    value: kind,
    label: KINDS[kind].title,
    leading: <KindBadge kind={kind} size={26} />,
  })),
];

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  header: { paddingHorizontal: SPACE.lg },
});

export function HistoryScreen({ route, navigation }: ScreenProps<'History'>): ReactElement {
  const { time = 'all', kind, view = 'milestones' } = route.params ?? {};
  const range = useRangeOf(time);

  const header = (
    <Stack gap="sm" style={styles.header}>
      <Stack row wrap gap="sm">
        <TimeFrameFilter value={time} onChange={(next) => navigation.setParams({ time: next })} />
        {view === 'milestones' && (
          <Select<Kind | 'all'>
            label="Kind"
            options={KIND_OPTIONS}
            value={kind ?? 'all'}
            onChange={(next) => navigation.setParams({ kind: next === 'all' ? undefined : next })}
          />
        )}
      </Stack>
    </Stack>
  );

  const empty =
    time !== 'all' || kind ? (
      <EmptyState
        icon={ListFilter}
        title="No milestones match"
        message="Try a longer time frame, or another kind."
      >
        <Button
          label="Show everything"
          variant="secondary"
          onPress={() => navigation.setParams({ time: undefined, kind: undefined })}
        />
      </EmptyState>
    ) : (
      <EmptyState
        title="The log is empty"
        message="Every record, new country and first crossing of the equator is entered here."
      >
        <FirstSteps />
      </EmptyState>
    );

  return (
    <Screen title="History" scroll={false}>
      <Stack style={styles.views}>
        <Segmented
          label="Show"
          options={VIEWS}
          value={view}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      </Stack>
      {view === 'trips' ? (
        <TripList range={range} header={header} onShowAll={() => navigation.setParams({ time: undefined })} />
      ) : (
        <MilestoneList filter={{ ...range, kind }} header={header} empty={empty} />
      )}
    </Screen>
  );
}
