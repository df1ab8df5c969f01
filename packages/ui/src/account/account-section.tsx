import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { Row } from '../components/row';
import { Section } from '../components/section';
import { useNav } from '../navigation/routes';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useToast } from '../state/overlays';
import { LeaveAccount } from './leave-account';
import { RefusedSheet } from './refused-sheet';
import { RestoreProgress } from './restore-progress';
import { serverName } from './server-name';
import { useSyncState } from './sync-state';
import { SyncStatus } from './sync-status';
import { TrackingQuestion } from './tracking-question';

const TITLE = 'Account and sync';

export function AccountSection(): ReactElement {
  const { sync } = useApp();
  const navigation = useNav();
  const format = useFormat();
  const toast = useToast();
  const state = useSyncState();
  const { account, refusedCount, restoring } = state;
  const [showingRefused, setShowingRefused] = useState(false);
  const signIn = (): void => navigation.navigate('SignIn');

  const restore = useAction(async () => {
    await sync.restore();
    const after = sync.state();
    if (after.error) toast.fail(`${after.error} The restore will carry on later.`);
    else if (after.account && !after.restoring) toast.show('Everything in the cloud is now on this device');
  });

  if (!account) {
    return (
      <Section title={TITLE} note="Your history is on this device only.">
        <Row
          icon={Cloud}
          title="Sign in"
          detail="Keep a cloud copy, sync your devices, or restore"
          onPress={signIn}
        />
      </Section>
    );
  }
  return (
    <Section title={TITLE} plain>
      {state.askTracking && <TrackingQuestion />}
      {restoring && <RestoreProgress {...restoring} />}
      <Section>
        <Row icon={User} title={account.email} detail={serverName(account.serverUrl)} />
        <SyncStatus state={state} />
        {refusedCount > 0 && (
          <Row
            icon={TriangleAlert}
            title={`${format.count(refusedCount, 'change')} refused by the server`}
            onPress={() => setShowingRefused(true)}
          />
        )}
        {state.signInNeeded ? (
          <Row icon={LogIn} tone="accent" title="Sign in again" onPress={signIn} />
        ) : (
          <>
            <Row icon={RefreshCw} tone="accent" title="Sync now" onPress={() => void sync.syncNow()} />
            <Row
              icon={CloudDownload}
              tone="accent"
              title="Restore from cloud"
              detail="Nothing on this device is lost"
              onPress={restore.run}
            />
          </>
        )}
        <LeaveAccount email={account.email} />
      </Section>
      {showingRefused && <RefusedSheet count={refusedCount} onClose={() => setShowingRefused(false)} />}
    </Section>
  );
}
