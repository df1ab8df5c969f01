import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useEffect, type ReactElement } from 'react';
import { Banner } from '../components/banner';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { Screen } from '../components/screen';
import { useNav } from '../navigation/routes';
import { useApp } from '../state/app';
import { RestoreProgress } from './restore-progress';
import { useSyncState } from './sync-state';
import { TrackingQuestion } from './tracking-question';

export function SignedInStep(): ReactElement {
  const { sync, ports } = useApp();
  const navigation = useNav();
  const { restoring, askTracking, error } = useSyncState();
  const leave = (): void => navigation.goBack();

  const working = restoring !== null && error === null;
  useEffect(() => (working ? ports.system.keepAwake() : undefined), [working, ports]);

  return (
    <Screen title="Sign in">
      {restoring ? (
        <EmptyState
          icon={CloudDownload}
          title="Restoring your history"
          message="If it is interrupted, it carries on from where it stopped."
        >
          <RestoreProgress {...restoring} />
          {error && (
            <Banner
              tone="caution"
              message={error}
              action={{ label: 'Try again', onPress: () => void sync.syncNow() }}
            />
          )}
          <Button label="Use the app meanwhile" variant="quiet" onPress={leave} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={CloudCheck}
          title={askTracking ? 'Your history is here' : 'You’re signed in'}
          message="Changes now sync by themselves."
        >
          {askTracking ? <TrackingQuestion onAnswered={leave} /> : <Button label="Done" onPress={leave} />}
        </EmptyState>
      )}
    </Screen>
  );
}
