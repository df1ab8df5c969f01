import type { Peak } from '@milestones/core/records/records';
import { dateOfDay, DAY_MS, dayOfDate, type LocalDate } from '@milestones/core/time/local-time';
import type { DateRange } from '@milestones/core/time/period';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../components/button';
import { Loaded } from '../components/loaded';
import { Text } from '../components/text';
import { TimeFrameFilter, useRangeOf, type TimeChoice } from '../components/time-frame-filter';
import { useNav } from '../navigation/routes';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useRead } from '../state/read';
import { useColors } from '../theme/theme';
import { axisOf } from './axes';
import { ChartCard } from './chart-card';
import { ReadingChart, useSelection } from './reading-chart';

interface PeaksProps {
  /** One or more. */
  peaks: readonly Peak[];
  range: DateRange;
  now: number;
}

const timeOf = (date: LocalDate): number => dayOfDate(date) * DAY_MS;

function Peaks({ peaks, range, now }: PeaksProps): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const navigation = useNav();
  const { regions } = useApp().atlas;
  const highest = peaks.reduce(
    (best, peak, index) => (peak.altitudeM > peaks[best].altitudeM ? index : best),
    0,
  );
  const [selected, onSelect] = useSelection(peaks, highest);
  const { day, altitudeM } = peaks[selected];
  const date = dateOfDay(day);
  const { data: best } = useRead(
    ['peak', date],
    ({ records }) => records.best('highest', { from: date, to: date }),
    { follows: 'facts' },
  );

  const series = useMemo(() => {
    const axis = axisOf('highest', format);
    return {
      ...axis,
      shape: 'bars' as const,
      samples: peaks.map((peak) => ({ time: peak.day * DAY_MS, value: axis.shown(peak.altitudeM) })),
      from: range.from ? timeOf(range.from) : undefined,
      to: Math.min(now, range.to ? timeOf(range.to) + DAY_MS / 2 : now),
    };
  }, [peaks, range, format, now]);

  function open(): void {
    if (best?.eventId) navigation.navigate('Record', { eventId: best.eventId });
    else if (best)
      navigation.navigate('Spot', { fixId: best.spot.fixId, title: `Highest on ${format.date(date)}` });
  }

  return (
    <>
      <ReadingChart
        {...{ series, selected, onSelect }}
        color={colors.kind.highest}
        noun="day"
        summary={`Altitude on ${format.count(peaks.length, 'day')}, up to ${format.altitude(peaks[highest].altitudeM)}`}
        reading={{
          figure: format.altitude(altitudeM),
          date: format.date(date),
          place: best ? format.place(best.spot, regions).line : undefined,
        }}
        onOpen={open}
      />
      <Text variant="caption" tone="muted">
        The highest point of each day that has an altitude.
      </Text>
    </>
  );
}

/** Unlike the running best, this has something to show in a year that set no record. */
export function AltitudeChart({ now }: { now: number }): ReactElement {
  const colors = useColors();
  const [frame, setFrame] = useState<TimeChoice>('all');
  const range = useRangeOf(frame);
  const read = useRead(
    ['peaks', range],
    async ({ records }) => ({ range, peaks: await records.peaks(range) }),
    {
      follows: 'facts',
      keepPrevious: true,
    },
  );
  return (
    <ChartCard
      broad
      testID="chart-altitude"
      title="Altitude"
      badge={<ChartColumn size={22} strokeWidth={1.75} color={colors.kind.highest} />}
      aside={<TimeFrameFilter value={frame} onChange={setFrame} />}
    >
      <Loaded read={read}>
        {(shown) =>
          shown.peaks.length > 0 ? (
            <Peaks {...shown} now={now} />
          ) : (
            <>
              <Text tone="muted">
                {frame === 'all'
                  ? 'No altitudes yet. They come from tracking, from photos, and from places that you add with one.'
                  : 'No altitude was recorded in this time frame.'}
              </Text>
              {frame !== 'all' && (
                <Button label="Show all time" variant="secondary" onPress={() => setFrame('all')} />
              )}
            </>
          )
        }
      </Loaded>
    </ChartCard>
  );
}
