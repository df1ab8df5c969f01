import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { changeInSettings } from '../phone/change-in-settings';
import type { Phone } from '../phone/phone';
import { Section } from './section';
import { Select } from './select';
import { Switch } from './switch';

const REFUSALS = { undetermined: 'Not asked yet', denied: 'Denied' };

export function PermissionsSection({ phone }: { phone: Phone }): ReactNode {
  const location = useSnapshot(phone.location.state, { sync: true });
  const notifications = useSnapshot(phone.notifications.state, { sync: true });
  const photos = useSnapshot(phone.photoLibrary.state, { sync: true });

  function change<State extends object>(state: State, changes: Partial<State>): void {
    changeInSettings(phone.system, () => Object.assign(state, changes));
  }

  return (
    <Section title="Permissions">
      <div className="fields pairs">
        <Select
          label="Location access"
          value={location.access}
          options={{ ...REFUSALS, foreground: 'While using', always: 'Always' }}
          onChange={(access) => change(phone.location.state, { access })}
        />
        <Select
          label="Notification access"
          value={notifications.permission}
          options={{ ...REFUSALS, granted: 'Allowed' }}
          onChange={(permission) => change(phone.notifications.state, { permission })}
        />
        <Select
          label="Photo access"
          value={photos.access}
          options={{ ...REFUSALS, limited: 'Selected photos', full: 'All photos' }}
          onChange={(access) => change(phone.photoLibrary.state, { access })}
        />
      </div>
      <Switch
        label="Precise location"
        checked={location.precise}
        onChange={(precise) => change(phone.location.state, { precise })}
      />
    </Section>
  );
}
