import { rangeOfPeriod } from '@milestones/core/time/period';
import type { YearReview } from '@milestones/core/year/year-review';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { Row } from '../components/row';
import { Section } from '../components/section';
import { useNav } from '../navigation/routes';
import { useSettings } from '../state/settings';
import { TripRow } from '../trips/trip-row';

export const MOST_TRIPS = 8;

export function YearTrips({ year, trips }: Pick<YearReview, 'year' | 'trips'>): ReactElement {
  const { popTo, navigate } = useNav();
  const { home } = useSettings();
  const time = rangeOfPeriod(String(year));
  return (
    <Section title="Trips">
      {trips.slice(0, MOST_TRIPS).map((trip) => (
        <TripRow key={trip.id} trip={trip} />
      ))}
      {trips.length > MOST_TRIPS && (
        <Row
          title={`All ${trips.length} trips`}
          onPress={() => popTo('Tabs', { screen: 'History', params: { view: 'trips', time } })}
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
  );
}
