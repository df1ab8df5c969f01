import type { TrackingStatus } from '@milestones/core/tracking/tracking';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Plane from 'lucide-react-native/icons/plane';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { Row } from '../components/row';
import { Section } from '../components/section';
import { SwitchRow } from '../components/switch-row';
import { useNav } from '../navigation/routes';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useSettings } from '../state/settings';
import { askForLocation, useTrackingStatus } from '../state/tracking';
import { useRecount } from './recount';
import { SettingSwitch } from './setting-switch';
import { ThresholdsSheet } from './thresholds-sheet';
import { useSetting } from './use-setting';

const MODES: Record<TrackingStatus['mode'], string> = {
  off: 'Off',
  foreground: 'Only while the app is open',
  background: 'Also in the background',
};

export function TrackingSection(): ReactElement {
  const app = useApp();
  const settings = useSettings();
  const format = useFormat();
  const status = useTrackingStatus();
  const { navigate } = useNav();
  const recount = useRecount('Counting again');
  const [editing, setEditing] = useState(false);
  const blocked = status?.access === 'denied' || status?.access === 'undetermined';

  const [tracking, setTracking] = useSetting('trackingEnabled', async ({ trackingEnabled }) => {
    await app.settings.update({ trackingEnabled });
    if (trackingEnabled && status?.access === 'undetermined') await askForLocation(app);
    if (trackingEnabled && status?.access === 'denied') await app.ports.system.openSettings();
  });

  const degrees = [settings.thresholdLatDeg, settings.thresholdLonDeg].map(
    (angle) => `${format.number(angle, 4)}°`,
  );
  return (
    <Section title="Tracking">
      <SwitchRow
        icon={Navigation}
        title="Track my location"
        detail={blocked ? 'Off until location is allowed' : MODES[status?.mode ?? 'off']}
        value={tracking && !blocked}
        onChange={setTracking}
      />
      <SettingSwitch
        setting="countFlights"
        icon={Plane}
        title="Count flights"
        detail="Set records and visits in the air"
        save={(change) => recount.run((options) => app.settings.update(change, options))}
      />
      <Row
        icon={Ruler}
        title="Thresholds"
        value={[...degrees, format.altitude(settings.thresholdAltM)].join(' · ')}
        onPress={() => setEditing(true)}
      />
      <Row icon={MapPinOff} title="Positions set aside" onPress={() => navigate('SetAside')} />
      {editing && <ThresholdsSheet onClose={() => setEditing(false)} />}
      {recount.sheet}
    </Section>
  );
}
