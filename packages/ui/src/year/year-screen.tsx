import { rangeOfPeriod } from '@milestones/core/time/period';
import { today } from '@milestones/core/time/zones';
import { readYearReview, type YearReview } from '@milestones/core/year/year-review';
import Award from 'lucide-react-native/icons/award';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
import { useSettings } from '../state/settings';
import { AlbumSection } from '../trips/album-section';
import { RecordRow } from '../trips/record-row';
import { RegionSections } from '../trips/region-sections';
import { TripRow } from '../trips/trip-row';
import { useYears } from './year-links';
import { YearPlate } from './year-plate';

const MOST_PHOTOS = 9;
const MOST_TRIPS = 8;

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });

export function YearScreen({ route, navigation }: ScreenProps<'Year'>): ReactElement {
  const { year } = route.params;
  const review = useRead(['year', year], (app) => readYearReview(app, year), {
    follows: 'facts',
    keepPrevious: true,
  });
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
  const { year, records, trips } = review;
  const { popTo, navigate } = useNav();
  const { wide } = useLayout();
  const { home } = useSettings();
  const period = String(year);
  return (
    <>
      <YearPlate review={review} />
      <Stack row={wide} gap={wide ? 'xl' : 'lg'} style={wide && styles.columns}>
        <Stack gap="lg" fill={wide}>
          <AlbumSection title="Best photos" subjects={review.photoSubjects} most={MOST_PHOTOS} />
          <RegionSections {...review} />
        </Stack>
        <Stack gap="lg" fill={wide}>
          <Section title={records.length > 0 ? 'Records set' : 'Records'}>
            {records.map((event) => (
              <RecordRow key={event.id} event={event} />
            ))}
            <Row
              icon={Award}
              title={`Bests of ${year}`}
              detail="How far you went each way, record or not"
              onPress={() => popTo('Tabs', { screen: 'Records', params: { period } })}
            />
          </Section>
          <Section title="Trips">
            {trips.slice(0, MOST_TRIPS).map((trip) => (
              <TripRow key={trip.id} trip={trip} />
            ))}
            {trips.length > MOST_TRIPS && (
              <Row
                title={`All ${trips.length} trips`}
                onPress={() =>
                  popTo('Tabs', { screen: 'History', params: { view: 'trips', time: rangeOfPeriod(period) } })
                }
              />
            )}
            {home && trips.length === 0 && <Row icon={House} title={`No trips logged in ${year}`} />}
            {!home && (
              <Row
                icon={House}
                title="Set your home"
                detail="Trips and days away are measured from it"
                onPress={() => navigate('SetHome')}
              />
            )}
          </Section>
        </Stack>
      </Stack>
    </>
  );
}
