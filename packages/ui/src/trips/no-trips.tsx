import { AWAY_KM } from '@milestones/core/trips/find-trips';
import House from 'lucide-react-native/icons/house';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactElement } from 'react';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { FirstSteps } from '../components/first-steps';
import { useNav } from '../navigation/routes';
import { useFormat } from '../state/format';
import { useSettings } from '../state/settings';

/** Says why the list is empty. `onShowAll` is given while a time frame narrows it. */
export function NoTrips({ onShowAll }: { onShowAll?: () => void }): ReactElement {
  const { navigate } = useNav();
  const { home } = useSettings();
  const rule = `Any time you spend more than ${useFormat().distance(AWAY_KM)} from home becomes a trip`;
  if (!home) {
    return (
      <EmptyState icon={House} title="Trips start from home" message={`${rule}, once you say where that is.`}>
        <Button label="Set your home" onPress={() => navigate('SetHome')} />
      </EmptyState>
    );
  }
  if (onShowAll) {
    return (
      <EmptyState icon={ListFilter} title="No trips in this time frame">
        <Button label="Show all trips" variant="secondary" onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Luggage}
      title="No trips yet"
      message={`${rule}. Your photos can bring back the earlier ones.`}
    >
      <FirstSteps />
    </EmptyState>
  );
}
