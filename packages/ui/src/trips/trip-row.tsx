import type { App } from '@milestones/core/app';
import type { Trip } from '@milestones/core/trips/trips';
import { readHighlights } from '@milestones/core/year/highlights';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Flag } from '../components/flag';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { MiniMap } from '../map/mini-map';
import { useNav } from '../navigation/routes';
import { Picture } from '../photos/picture';
import { useFormat } from '../state/format';
import { together, type PartRead } from '../state/part-reads';
import { useRead } from '../state/read';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { useTripLength } from './trip-length';

async function readCover(app: App, { id, from, to }: Trip): Promise<string | null> {
  const best = (await readHighlights(app, { from, to })).find(({ tripId }) => tripId === id);
  return best ? app.photos.cover(best) : null;
}

export const coverOfTrip = (trip: Trip): PartRead<string | null> => [
  ['trip cover', trip.id, trip.from, trip.to],
  (app) => together(readCover(app, trip)),
];

function Cover({ trip }: { trip: Trip }): ReactElement {
  const cover = useRead(...coverOfTrip(trip));
  return (
    <View aria-hidden style={useStyles().cover}>
      {!cover.isPending && (
        <Picture
          uris={[cover.data ?? null]}
          fallback={<MiniMap position={trip.centre} spanKm={1400} style={StyleSheet.absoluteFill} />}
        />
      )}
    </View>
  );
}

export const TripRow = memo(function TripRow({ trip }: { trip: Trip }): ReactElement {
  const styles = useStyles();
  const { navigate } = useNav();
  return (
    <Touchable testID="trip-row" onPress={() => navigate('Trip', { tripId: trip.id })} style={styles.row}>
      <Cover trip={trip} />
      <Stack fill>
        <Text variant="heading" numberOfLines={2}>
          {trip.name}
        </Text>
        <Text variant="caption" tone="muted">
          {useFormat().dateRange(trip.from, trip.to)}
        </Text>
        <Stack row wrap gap="xs" style={styles.flags}>
          <Text variant="caption" style={styles.length}>
            {useTripLength(trip)}
          </Text>
          {trip.countries.map((code) => (
            <Flag key={code} code={code} width={18} />
          ))}
        </Stack>
      </Stack>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    outlineOffset: -2,
  },
  cover: { width: 76, height: 76, overflow: 'hidden', borderRadius: RADIUS, backgroundColor: colors.shoal },
  flags: { marginTop: 2 },
  length: { marginRight: SPACE.xs },
}));
