import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Banner } from '../components/banner';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useSettings } from '../state/settings';
import { askForLocation, useTrackingStatus } from '../state/tracking';

/** Whatever keeps positions from being recorded. Someone who switched tracking off is not nagged. */
export function TrackingBanners(): ReactElement | null {
  const app = useApp();
  const status = useTrackingStatus();
  const { trackingEnabled } = useSettings();
  const ask = useAction(() => askForLocation(app));
  const open = useAction(() => app.ports.system.openSettings());
  if (!status) return null;

  const access = trackingEnabled ? status.access : null;
  const systemSettings = { label: 'Open system settings', onPress: open.run };
  return (
    <>
      {status.unsaved && (
        <Banner
          tone="danger"
          title="Your latest position isn’t saved yet"
          message="This device may be out of storage. Free some space, and it will be saved with the next one."
        />
      )}
      {(access === 'denied' || access === 'undetermined') && (
        <Banner
          tone="caution"
          icon={LocateOff}
          title="Location is off"
          message="Nothing is being tracked. You can still add places and import photos."
          // The system's settings list no permission that has not been asked for.
          action={access === 'denied' ? systemSettings : { label: 'Allow location', onPress: ask.run }}
        />
      )}
      {(access === 'foreground' || access === 'always') && !status.precise && (
        <Banner
          tone="caution"
          title="Precise location is off"
          message="An approximate position is too rough to set a record or a visit."
          action={systemSettings}
        />
      )}
      {access === 'foreground' && status.precise && (
        <Banner
          title="Tracking only while the app is open"
          message="Allow location all the time to catch records from your pocket."
          action={systemSettings}
        />
      )}
    </>
  );
}
