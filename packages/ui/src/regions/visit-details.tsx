import type { RegionDays, Visit } from '@milestones/core/regions/regions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../components/row';
import { Section } from '../components/section';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useNav } from '../navigation/routes';
import { SpotPhoto } from '../photos/spot-photo';
import { SOURCES } from '../records/sources';
import { useFormat } from '../state/format';
import { useLayout } from '../state/layout';
import { usePlace } from '../state/place';
import { createStyles } from '../theme/theme';
import { DAYS_NOTE } from './levels';
import { PICTURE, RegionPicture } from './region-picture';

function DaysByYear({ total, years }: RegionDays): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { fontScale } = useLayout();
  const most = Math.max(...years.map(({ days }) => days));
  return (
    <Section plain title="Time there" note={DAYS_NOTE}>
      <Text testID="days-total" variant="figure">
        {format.count(total, 'day')}
      </Text>
      <Stack gap="xs">
        {years.map(({ year, days }) => (
          <Stack key={year} testID="days-of-year" accessible row gap="md">
            <Text variant="caption" tone="muted" style={styles.figures}>
              {year}
            </Text>
            <Stack fill>
              <View style={[styles.bar, { width: `${(100 * days) / most}%` }]} />
            </Stack>
            <Text variant="caption" style={[styles.figures, { minWidth: 60 * fontScale }]}>
              {format.count(days, 'day')}
            </Text>
          </Stack>
        ))}
      </Stack>
    </Section>
  );
}

export function VisitDetails({
  visit: { spot, region },
  days,
}: {
  visit: Visit;
  days?: RegionDays;
}): ReactElement {
  const format = useFormat();
  const navigation = useNav();
  const place = usePlace(spot);
  return (
    <>
      <Section title="First visit">
        <SpotPhoto
          fixId={spot.fixId}
          style={PICTURE}
          fallback={<RegionPicture region={region} spot={spot} />}
        />
        <Row
          title={region.level === 'continent' ? place.line : place.title}
          detail={`${format.date(spot)} · ${SOURCES[spot.source]}`}
          onPress={() =>
            navigation.navigate('Spot', { fixId: spot.fixId, title: `First visit to ${region.name}` })
          }
        />
      </Section>
      {days && <DaysByYear {...days} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 8, minWidth: 2, backgroundColor: colors.map.visited },
  figures: { fontVariant: ['tabular-nums'], textAlign: 'right' },
}));
