import type { App } from '@milestones/core/app';
import { ALL_KINDS } from '@milestones/core/records/kinds';
import { rangeOfPeriod, type Period } from '@milestones/core/time/period';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { SyncPrompt } from '../account/sync-prompt';
import { Card } from '../components/card';
import { EmptyState } from '../components/empty-state';
import { FirstSteps } from '../components/first-steps';
import { IconButton } from '../components/icon-button';
import { Loaded } from '../components/loaded';
import { PeriodPicker } from '../components/period-picker';
import { Screen } from '../components/screen';
import { Text } from '../components/text';
import { OverviewMap } from '../map/overview-map';
import { useNav, type ScreenProps } from '../navigation/routes';
import { CatchUpPrompt } from '../photos/catch-up-prompt';
import { coverOf } from '../photos/spot-photo';
import { useFormat } from '../state/format';
import { useLayout } from '../state/layout';
import type { ReadAhead } from '../state/part-reads';
import { useRead } from '../state/read';
import { useSettings } from '../state/settings';
import { BlankCard, RecordCard, subjectOf, type Extreme } from './record-card';
import { RecordGrid } from './record-grid';
import { TrackingBanners } from './tracking-banners';

interface Shown {
  period: Period | null;
  extremes: Extreme[];
}

async function readShown({ records }: App, ahead: ReadAhead, period: Period | null): Promise<Shown> {
  const all = await (period === null ? records.current() : records.bests(rangeOfPeriod(period)));
  const extremes = ALL_KINDS.flatMap((kind) => all[kind] ?? []);
  await ahead(extremes.map(subjectOf).map(coverOf));
  return { period, extremes };
}

export function RecordsScreen({ route, navigation }: ScreenProps<'Records'>): ReactElement {
  const { navigate } = useNav();
  const period = route.params?.period ?? null;
  const shown = useRead(['extremes', period], (app, ahead) => readShown(app, ahead, period), {
    follows: 'facts',
    keepPrevious: true,
  });
  const blank = shown.data?.period === null && shown.data.extremes.length === 0;
  return (
    <Screen
      title="Records"
      actions={<IconButton icon={Plus} label="Add a place" onPress={() => navigate('AddPlace')} />}
    >
      <TrackingBanners />
      <SyncPrompt />
      <CatchUpPrompt />
      {!blank && (
        <PeriodPicker
          value={period}
          onChange={(next) => navigation.setParams({ period: next ?? undefined })}
        />
      )}
      <Loaded read={shown}>{(data) => <Extremes {...data} />}</Loaded>
    </Screen>
  );
}

// The screen renders whenever it is covered or uncovered, which is no reason to draw seven maps again.
const Extremes = memo(function Extremes({ period, extremes }: Shown): ReactElement {
  const { navigate } = useNav();
  const format = useFormat();
  const { home } = useSettings();
  const { wide } = useLayout();

  function open(known: Extreme): void {
    if ('id' in known) navigate('Record', { eventId: known.id, known });
    else if (period) navigate('Best', { kind: known.kind, period, known });
  }

  if (period && extremes.length === 0) {
    return (
      <EmptyState
        title={`Nothing logged in ${format.period(period)}`}
        message="Photos from then can fill it in."
      >
        <FirstSteps />
      </EmptyState>
    );
  }
  return (
    <>
      {extremes.length > 0 ? (
        <Card flush>
          <OverviewMap
            extremes={extremes.map(({ kind, spot }) => ({ kind, position: spot }))}
            home={home}
            onPressKind={(kind) => extremes.filter((extreme) => extreme.kind === kind).forEach(open)}
            style={{ width: '100%', aspectRatio: wide ? 2.6 : 1.9 }}
          />
        </Card>
      ) : (
        <Card>
          <Text role="heading" aria-level={2} variant="heading">
            A blank chart
          </Text>
          <Text tone="muted">
            Your first position sets your first records. Or begin with where you’ve already been.
          </Text>
          <FirstSteps />
        </Card>
      )}
      <RecordGrid>
        {(kind) => {
          const extreme = extremes.find((other) => other.kind === kind);
          if (extreme) return <RecordCard extreme={extreme} onPress={() => open(extreme)} />;
          return (
            <BlankCard kind={kind} message={period ? 'None' : 'Not yet set'} alone={extremes.length > 0} />
          );
        }}
      </RecordGrid>
    </>
  );
});
