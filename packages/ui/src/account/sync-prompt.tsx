import type { ReactElement } from 'react';
import { Banner } from '../components/banner';
import { useNav } from '../navigation/routes';
import { RestoreProgress } from './restore-progress';
import { useSyncState } from './sync-state';
import { TrackingQuestion } from './tracking-question';

/** What cannot wait until the user next opens Settings. Most of the time that is nothing. */
export function SyncPrompt(): ReactElement | null {
  const navigation = useNav();
  const { signInNeeded, restoring, askTracking } = useSyncState();
  if (signInNeeded) {
    return (
      <Banner
        tone="caution"
        title="Sync has stopped"
        message="Your session has ended. New records are kept on this device until you sign in."
        action={{ label: 'Sign in again', onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (restoring) return <RestoreProgress {...restoring} />;
  return askTracking ? <TrackingQuestion /> : null;
}
