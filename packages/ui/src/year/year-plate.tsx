import type { YearReview } from '@milestones/core/year/year-review';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../components/card';
import { Neatline } from '../components/neatline';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useFormat } from '../state/format';
import { useLayout } from '../state/layout';
import { SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { figuresOf } from './figures';
import { TravelMap } from './travel-map';

/** The year at a glance: its map, a key to it, and its totals. */
export function YearPlate({ review: { countries, trips, totals } }: { review: YearReview }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { wide, width, fontScale } = useLayout();
  const key = [
    { label: 'First visit', look: styles.first, used: countries.some(({ first }) => first) },
    { label: 'Been before', look: styles.again, used: countries.some(({ first }) => !first) },
    { label: 'Trip', look: styles.trip, used: trips.length > 0 },
  ];
  return (
    <Card flush>
      <TravelMap
        countries={countries}
        destinations={trips.map(({ centre }) => centre)}
        style={{ aspectRatio: wide ? 2 : 1.7 }}
      />
      <Neatline blocks={wide ? 16 : 8} />
      <Stack row wrap style={styles.key} aria-hidden>
        {key.map(
          ({ label, look, used }) =>
            used && (
              <Stack key={label} row gap="xs">
                <View style={[styles.swatch, look]} />
                <Text variant="caption" tone="muted">
                  {label}
                </Text>
              </Stack>
            ),
        )}
      </Stack>
      <View testID="year-totals" style={styles.totals}>
        {figuresOf(totals).map(({ count, label }) => (
          <View key={label} accessible style={{ width: width / fontScale < 360 ? '50%' : '25%' }}>
            <Text variant="title" centered>
              {format.number(count)}
            </Text>
            <Text variant="label" tone="muted" centered>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  key: {
    justifyContent: 'center',
    columnGap: SPACE.lg,
    padding: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  swatch: { width: 10, height: 10, borderWidth: 1, borderColor: colors.map.visitedBorder },
  first: { backgroundColor: colors.map.visited },
  again: { backgroundColor: colors.map.earlier },
  trip: { borderRadius: 5, backgroundColor: colors.map.route },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.md,
    padding: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
}));
