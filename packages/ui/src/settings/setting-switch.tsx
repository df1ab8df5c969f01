import type { DeviceSettings, SettingsValues } from '@milestones/core/settings/settings';
import type { ReactElement } from 'react';
import type { RowProps } from '../components/row';
import { SwitchRow } from '../components/switch-row';
import { useSetting } from './use-setting';

interface Props extends Pick<RowProps, 'icon' | 'title' | 'detail'> {
  setting: keyof DeviceSettings | 'countFlights';
  save?: (change: Partial<SettingsValues>) => Promise<unknown>;
}

export function SettingSwitch({ setting, save, ...row }: Props): ReactElement {
  const [value, onChange] = useSetting(setting, save);
  return <SwitchRow {...row} value={value} onChange={onChange} />;
}
