import type { Units } from '@milestones/core/settings/settings';
import Archive from 'lucide-react-native/icons/archive';
import Bug from 'lucide-react-native/icons/bug';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import FileInput from 'lucide-react-native/icons/file-input';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { AccountSection } from '../account/account-section';
import { Afterwards } from '../components/afterwards';
import { Row } from '../components/row';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { Segmented, type Choice } from '../components/segmented';
import { Stack } from '../components/stack';
import { useNav } from '../navigation/routes';
import { TrackingBanners } from '../records/tracking-banners';
import { useLayout } from '../state/layout';
import { useSettings } from '../state/settings';
import { DeleteAllData } from './delete-all-data';
import { NotificationSection } from './notification-section';
import { SettingSwitch } from './setting-switch';
import { TrackingSection } from './tracking-section';
import { useSetting } from './use-setting';

const UNIT_OPTIONS: readonly Choice<Units>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function SettingsScreen(): ReactElement {
  const { home } = useSettings();
  const { navigate } = useNav();
  const { wide } = useLayout();
  const [units, setUnits] = useSetting('units');
  return (
    <Screen title="Settings" width="full">
      <TrackingBanners />
      <Stack row={wide} gap={wide ? 'xl' : 'lg'} style={wide && { alignItems: 'flex-start' }}>
        <Stack gap="lg" fill={wide}>
          <Section title="Where you live">
            <Row
              icon={House}
              title="Home"
              value={home?.label ?? 'Not set'}
              onPress={() => navigate('SetHome')}
            />
            <Row icon={DoorClosed} title="Past homes" onPress={() => navigate('PastHomes')} />
          </Section>
          <TrackingSection />
          <NotificationSection />
          <Section title="Units" plain>
            <Segmented label="Units" options={UNIT_OPTIONS} value={units} onChange={setUnits} />
          </Section>
        </Stack>
        <Stack gap="lg" fill={wide}>
          <Afterwards>
            <AccountSection />
            <Section title="Your data">
              <Row icon={Images} title="Import from photos" onPress={() => navigate('ImportPhotos')} />
              <Row
                icon={FileInput}
                title="Import from files"
                detail="Google Timeline, GPX, KML, CSV and more"
                onPress={() => navigate('ImportFiles')}
              />
              <Row icon={Undo} title="Past imports" onPress={() => navigate('PastImports')} />
              <Row icon={Archive} title="Backup and export" onPress={() => navigate('Export')} />
            </Section>
            <Section title="This app">
              <SettingSwitch
                setting="crashReports"
                icon={Bug}
                title="Send crash reports"
                detail="Never with a place or a note"
              />
              <Row icon={Info} title="About" onPress={() => navigate('About')} />
            </Section>
            <DeleteAllData />
          </Afterwards>
        </Stack>
      </Stack>
    </Screen>
  );
}
