import { KINDS, type Kind } from '@milestones/core/records/kinds';
import type { RecordEvent, Step } from '@milestones/core/records/records';
import { useMemo, type ReactElement } from 'react';
import { KindBadge } from '../components/kind-badge';
import { Text } from '../components/text';
import { useNav } from '../navigation/routes';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useRead } from '../state/read';
import { useColors } from '../theme/theme';
import { axisOf } from './axes';
import { ChartCard } from './chart-card';
import { ReadingChart, useSelection } from './reading-chart';

interface Props {
  kind: Kind;
  /** One or more. */
  steps: readonly Step[];
  current: RecordEvent | null;
  now: number;
}

/** The running best of one kind. */
export function KindChart({ kind, steps, current, now }: Props): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const navigation = useNav();
  const { regions } = useApp().atlas;
  const [selected, onSelect] = useSelection(steps, steps.length - 1);
  const step = steps[selected];
  const isCurrent = step.eventId === current?.id;
  const past = useRead(['step', step.eventId], (app) => app.records.get(step.eventId), {
    follows: 'facts',
    enabled: !isCurrent,
  });
  const spot = (isCurrent ? current : past.data)?.spot;

  const series = useMemo(() => {
    const axis = axisOf(kind, format);
    const samples = steps.map(({ takenAt, value }) => ({ time: takenAt, value: axis.shown(value) }));
    return { ...axis, shape: 'steps' as const, samples, to: now };
  }, [kind, steps, format, now]);

  const { title } = KINDS[kind];
  const say = (each: Step): string => `${format.value(kind, each.value)} on ${format.date(each)}`;
  return (
    <ChartCard
      testID={`chart-${kind}`}
      title={title}
      badge={<KindBadge kind={kind} size={24} />}
      aside={
        <Text variant="caption" tone="muted">
          {format.count(steps.length, 'record')}
        </Text>
      }
    >
      <ReadingChart
        {...{ series, selected, onSelect }}
        color={colors.kind[kind]}
        noun={`${title.toLowerCase()} record`}
        summary={`${title} over time, from ${say(steps[0])} to ${say(steps[steps.length - 1])}`}
        reading={{
          figure: format.value(kind, step.value),
          date: format.date(step),
          place: spot && format.place(spot, regions).line,
        }}
        onOpen={() => navigation.navigate('Record', { eventId: step.eventId })}
      />
    </ChartCard>
  );
}
