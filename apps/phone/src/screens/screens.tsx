import { onFirstUse } from '@milestones/atlas/on-first-use';
import { createApp, type App } from '@milestones/core/app';
import { Root } from '@milestones/ui/root';
import { useSystemScheme } from '@milestones/ui/theme/theme';
import type { ComponentType, ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFiles } from '../adapters/files';
import { createPhotoLibrary } from '../adapters/photo-library';
import { createSharing } from '../adapters/sharing';
import type { Phone } from '../phone';
import { platform } from './platform';

/** Everything that only a person needs, on top of the services that the location task also uses. */
export function createScreens(phone: Phone): ComponentType {
  const open = onFirstUse(async (): Promise<App> =>
    createApp(await phone.services(), {
      files: createFiles(),
      photoLibrary: createPhotoLibrary(),
      sharing: createSharing(),
    }),
  );

  return function Screens(): ReactElement {
    return (
      <SafeAreaProvider>
        <StatusBar barStyle={useSystemScheme() === 'dark' ? 'light-content' : 'dark-content'} />
        <Root open={open} platform={platform} />
      </SafeAreaProvider>
    );
  };
}
