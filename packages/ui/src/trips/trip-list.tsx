import type { DateRange } from '@milestones/core/time/period';
import type { Trip } from '@milestones/core/trips/trips';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Loaded } from '../components/loaded';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { useNav } from '../navigation/routes';
import { useLayout } from '../state/layout';
import { useRead } from '../state/read';
import { SPACE } from '../theme/metrics';
import { createStyles, useColors } from '../theme/theme';
import { NoTrips } from './no-trips';
import { coverOfTrip, TripRow } from './trip-row';

interface Props {
  range: DateRange;
  header: ReactElement;
  onShowAll: () => void;
}

/** A number is the heading of the trips that began in that year. */
type Item = Trip | number;

const SCREENFUL = 7;

const yearOf = ({ from }: Trip): number => Number(from.slice(0, 4));

const underYears = (trips: readonly Trip[]): Item[] =>
  [...new Set(trips.map(yearOf))].flatMap((year) => [year, ...trips.filter((trip) => yearOf(trip) === year)]);

export function TripList({ range, header, onShowAll }: Props): ReactElement {
  const styles = useStyles();
  const columns = useLayout().wide ? 2 : 1;
  const trips = useRead(
    ['trips', range],
    async (app, ahead) => {
      const all = await app.trips.list(range);
      await ahead(all.slice(0, SCREENFUL).map(coverOfTrip));
      return all;
    },
    {
      follows: 'facts',
      keepPrevious: true,
    },
  );

  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [range.from, range.to]);

  return (
    <FlashList
      key={columns}
      ref={list}
      testID="trip-list"
      data={underYears(trips.data ?? [])}
      renderItem={({ item }) =>
        typeof item === 'number' ? <YearHeading year={item} /> : <TripRow trip={item} />
      }
      keyExtractor={(item) => (typeof item === 'number' ? String(item) : item.id)}
      getItemType={(item) => typeof item}
      numColumns={columns}
      overrideProps={{ initialDrawBatchSize: SCREENFUL }}
      overrideItemLayout={(layout, item) => {
        layout.span = typeof item === 'number' ? columns : 1;
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Loaded read={trips}>
          {({ length }) => length === 0 && <NoTrips onShowAll={range.from ? onShowAll : undefined} />}
        </Loaded>
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

function YearHeading({ year }: { year: number }): ReactElement {
  const styles = useStyles();
  const { navigate } = useNav();
  return (
    <Stack row wrap style={styles.year}>
      <Text role="heading" aria-level={2} variant="figure">
        {year}
      </Text>
      <View style={styles.rule} />
      <Touchable
        aria-label={`Year in review: ${year}`}
        onPress={() => navigate('Year', { year })}
        style={styles.link}
      >
        <Text variant="control" tone="accent">
          Year in review
        </Text>
        <ChevronRight size={16} color={useColors().accent} />
      </Touchable>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  year: { columnGap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.rule },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  footer: { paddingVertical: SPACE.xl },
}));
