import type { SettingsValues } from '@milestones/core/settings/settings';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { Banner } from '../components/banner';
import { Section } from '../components/section';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useRead } from '../state/read';
import { useSettings } from '../state/settings';
import { SettingSwitch } from './setting-switch';

const SWITCHES = [
  { setting: 'notifyRecords', icon: BellRing, title: 'New records and regions', detail: 'As they happen' },
  {
    setting: 'notifyMonthly',
    icon: CalendarDays,
    title: 'Monthly summary',
    detail: 'On the morning of the 1st',
  },
  { setting: 'notifyYearly', icon: CalendarHeart, title: 'Yearly summary', detail: 'On New Year’s Day' },
] as const;

export function NotificationSection(): ReactElement {
  const app = useApp();
  const settings = useSettings();
  const { notifications, system } = app.ports;
  const permission = useRead(['notification-permission'], () => notifications.permission());

  const allow = useAction(async () => {
    await (permission.data === 'denied' ? system.openSettings() : notifications.request());
    app.ledger.announce();
  });

  async function save(change: Partial<SettingsValues>): Promise<void> {
    if (Object.values(change).includes(true) && permission.data === 'undetermined')
      await notifications.request();
    await app.settings.update(change);
  }

  const wanted = SWITCHES.some(({ setting }) => settings[setting]);
  return (
    <>
      <Section title="Notifications">
        {SWITCHES.map((row) => (
          <SettingSwitch key={row.setting} {...row} save={save} />
        ))}
      </Section>
      {wanted && permission.isSuccess && permission.data !== 'granted' && (
        <Banner
          tone="caution"
          title="Notifications aren’t allowed"
          message="None of these will arrive until you allow them."
          action={{
            label: permission.data === 'denied' ? 'Open system settings' : 'Allow notifications',
            onPress: allow.run,
          }}
        />
      )}
    </>
  );
}
