import type { PhotoAccess } from '@milestones/core/ports/photo-library';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Banner } from '../components/banner';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { useAction } from '../state/action';
import { useApp } from '../state/app';

export function LimitedAccessNote(): ReactElement {
  const { system } = useApp().ports;
  const openSettings = useAction(() => system.openSettings());
  return (
    <Banner
      title="Only selected photos are scanned"
      message="To find all your travels, give the app access to your whole library."
      action={{ label: 'Allow all photos', onPress: openSettings.run }}
    />
  );
}

/** What Import from Photos shows before a scan, for each kind of access. */
export function ScanInvitation({ access, onScan }: { access: PhotoAccess; onScan(): void }): ReactElement {
  const { system, photoLibrary } = useApp().ports;
  const openSettings = useAction(() => system.openSettings());
  const chooseMore = useAction(() => photoLibrary.chooseMore());

  if (access === 'denied') {
    return (
      <EmptyState
        icon={ImageOff}
        title="Photo access is off"
        message="The app finds your travels by reading where and when each photo was taken. Allow access to your photos in the system settings, then come back."
      >
        <Button label="Open system settings" onPress={openSettings.run} />
      </EmptyState>
    );
  }
  return (
    <>
      {access === 'limited' && <LimitedAccessNote />}
      <EmptyState
        icon={Images}
        title="Find your past travels"
        message="A scan reads the place and time of each photo, on this device, and downloads nothing. You review the records and regions before any is added."
      >
        <Button label="Scan photos" onPress={onScan} />
        {access === 'limited' && (
          <Button label="Select more photos" variant="secondary" onPress={chooseMore.run} />
        )}
      </EmptyState>
    </>
  );
}
