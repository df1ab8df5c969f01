import { readTripReview, type TripReview } from '@milestones/core/year/trip-review';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../components/card';
import { IconButton } from '../components/icon-button';
import { Loaded } from '../components/loaded';
import { Neatline } from '../components/neatline';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { RouteMap } from '../map/route-map';
import type { ScreenProps } from '../navigation/routes';
import { Gone } from '../records/spot-page';
import { useFormat } from '../state/format';
import { useLayout } from '../state/layout';
import { useRead } from '../state/read';
import { SPACE } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AlbumSection } from './album-section';
import { RecordRow } from './record-row';
import { RegionSections } from './region-sections';
import { RenameSheet } from './rename-sheet';
import { useTripLength } from './trip-length';

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactElement {
  const { tripId } = route.params;
  const read = useRead(['trip', tripId], (app) => readTripReview(app, tripId), { follows: 'facts' });
  return (
    <Screen title="Trip" width="full">
      <Loaded read={read}>
        {(shown) =>
          shown ? (
            <TripPage review={shown} />
          ) : (
            <Gone
              title="This trip has changed"
              message="It now starts somewhere else, or its positions no longer count."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function TripPage({ review }: { review: TripReview }): ReactElement {
  const { trip, regions, photoSubjects } = review;
  const { wide } = useLayout();
  return (
    <Stack row={wide} gap={wide ? 'xl' : 'lg'} style={wide && styles.columns}>
      <Plate review={review} />
      <Stack gap="lg" fill={wide}>
        <AlbumSection title="Photos" subjects={photoSubjects} />
        {trip.records.length > 0 && (
          <Section title="Records set">
            {trip.records.map((event) => (
              <RecordRow key={event.id} event={event} />
            ))}
          </Section>
        )}
        <RegionSections {...regions} />
      </Stack>
    </Stack>
  );
}

function Plate({ review }: { review: TripReview }): ReactElement {
  const { trip } = review;
  const { wide, height } = useLayout();
  const [renaming, setRenaming] = useState(false);
  return (
    <Card flush style={wide && styles.widePlate}>
      <RouteMap review={review} height={wide ? height * 0.5 : Math.min(340, height * 0.45)} />
      <Neatline />
      <Stack row style={styles.words}>
        <Stack fill gap="xs">
          <Text variant="label" tone="muted">
            {useTripLength(trip)}
          </Text>
          <Text role="heading" aria-level={2} variant="title">
            {trip.name}
          </Text>
          <Text tone="muted">{useFormat().dateRange(trip.from, trip.to)}</Text>
        </Stack>
        <IconButton
          icon={PenLine}
          label="Rename trip"
          color={useColors().accent}
          onPress={() => setRenaming(true)}
        />
      </Stack>
      {renaming && <RenameSheet trip={trip} onClose={() => setRenaming(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  widePlate: { flex: 1.15 },
  words: { padding: SPACE.lg, paddingRight: SPACE.xs },
});
