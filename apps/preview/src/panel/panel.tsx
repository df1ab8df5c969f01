import { useSystemScheme } from '@milestones/ui/theme/theme';
import type { ReactNode } from 'react';
import type { Phone } from '../phone/phone';
import { ClockSection } from './clock-section';
import { HomeScreenSection } from './home-screen-section';
import { JourneysSection } from './journeys-section';
import { MailSection } from './mail-section';
import { NotificationsSection } from './notifications-section';
import { PermissionsSection } from './permissions-section';
import { PhoneSection } from './phone-section';
import { PhotosSection } from './photos-section';
import { QuickStartSection } from './quick-start-section';
import { TravelSection } from './travel-section';

export function Panel({ phone }: { phone: Phone }): ReactNode {
  const scheme = useSystemScheme();
  return (
    <div className="panel controls">
      <div>
        <QuickStartSection phone={phone} />
        <TravelSection phone={phone} />
        <JourneysSection phone={phone} />
        <PhotosSection library={phone.photoLibrary} clock={phone.clock} />
        <ClockSection phone={phone} />
      </div>
      <div>
        <NotificationsSection phone={phone} />
        <MailSection inboxUrl={phone.addresses.inboxUrl} />
        <PhoneSection phone={phone} />
        <PermissionsSection phone={phone} />
        <HomeScreenSection widgets={phone.widgets} scheme={scheme} onOpen={phone.system.openLink} />
      </div>
    </div>
  );
}
