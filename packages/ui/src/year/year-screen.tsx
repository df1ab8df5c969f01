import { today } from '@milestones/core/time/zones';
import { readYearReview, type YearReview } from '@milestones/core/year/year-review';
import Award from 'lucide-react-native/icons/award';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Afterwards } from '../components/afterwards';
import { EmptyState } from '../components/empty-state';
import { FirstSteps } from '../components/first-steps';
import { IconButton } from '../components/icon-button';
import { Loaded } from '../components/loaded';
import { Row } from '../components/row';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useNav, type ScreenProps } from '../navigation/routes';
import { ShareButton } from '../share/share-button';
import { useApp } from '../state/app';
import { useLayout } from '../state/layout';
import { useRead } from '../state/read';
import { AlbumSection } from '../trips/album-section';
import { RecordRow } from '../trips/record-row';
import { RegionSections } from '../trips/region-sections';
import { coverOfTrip } from '../trips/trip-row';
import { useYears } from './year-links';
import { YearPlate } from './year-plate';
import { MOST_TRIPS, YearTrips } from './year-trips';

const MOST_PHOTOS = 9;

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });

export function YearScreen({ route, navigation }: ScreenProps<'Year'>): ReactElement {
  const { year } = route.params;
  const review = useRead(
    ['year', year],
    async (app, ahead) => {
      const read = await readYearReview(app, year);
      if (read) await ahead(read.trips.slice(0, MOST_TRIPS).map(coverOfTrip));
      return read;
    },
    {
      follows: 'facts',
      keepPrevious: true,
    },
  );
  return (
    <Screen
      title="Year in review"
      width="full"
      actions={review.data && <ShareButton type="year" year={year} />}
    >
      <YearStepper year={year} onChange={(next) => navigation.setParams({ year: next })} />
      <Loaded read={review}>
        {(shown) =>
          shown ? (
            <YearPage review={shown} />
          ) : (
            <EmptyState title={`Nothing logged in ${year}`} message="Photos from then can fill it in.">
              <FirstSteps />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}

function YearStepper({ year, onChange }: { year: number; onChange: (year: number) => void }): ReactElement {
  const years = useYears();
  const earlier = Math.max(...years.filter((other) => other < year));
  const later = Math.min(...years.filter((other) => other > year));
  const running = today(useApp().ports.clock).startsWith(String(year));
  return (
    <Stack row>
      <IconButton
        icon={ChevronLeft}
        label="Earlier year"
        disabled={!Number.isFinite(earlier)}
        onPress={() => onChange(earlier)}
      />
      <Stack fill>
        <Text role="heading" aria-level={2} aria-live="polite" variant="hero" centered>
          {year}
          {running && (
            <Text variant="place" tone="muted">
              {' so far'}
            </Text>
          )}
        </Text>
      </Stack>
      <IconButton
        icon={ChevronRight}
        label="Later year"
        disabled={!Number.isFinite(later)}
        onPress={() => onChange(later)}
      />
    </Stack>
  );
}

function YearPage({ review }: { review: YearReview }): ReactElement {
  const { year, records } = review;
  const { popTo } = useNav();
  const { wide } = useLayout();
  return (
    <>
      <YearPlate review={review} />
      <Stack row={wide} gap={wide ? 'xl' : 'lg'} style={wide && styles.columns}>
        <Stack gap="lg" fill={wide}>
          <AlbumSection title="Best photos" subjects={review.photoSubjects} most={MOST_PHOTOS} />
          <YearTrips {...review} />
        </Stack>
        <Stack gap="lg" fill={wide}>
          <Afterwards>
            <Section title={records.length > 0 ? 'Records set' : 'Records'}>
              {records.map((event) => (
                <RecordRow key={event.id} event={event} />
              ))}
              <Row
                icon={Award}
                title={`Bests of ${year}`}
                detail="How far you went each way, record or not"
                onPress={() => popTo('Tabs', { screen: 'Records', params: { period: String(year) } })}
              />
            </Section>
            <RegionSections {...review} />
          </Afterwards>
        </Stack>
      </Stack>
    </>
  );
}
