import borders from '@milestones/atlas/dist/borders.bin';
import gazetteer from '@milestones/atlas/dist/gazetteer.db';
import shapes from '@milestones/atlas/dist/shapes.bin';
import { onFirstUse } from '@milestones/atlas/on-first-use';
import { createCrashReports } from '@milestones/core/crashes/crash-reports';
import type { System } from '@milestones/core/ports/system';
import type { Widgets } from '@milestones/core/ports/widgets';
import { openServices, type Services } from '@milestones/core/services';
import { createWake, type Wake } from '@milestones/core/wake';
import { ROLLBAR_URL } from '@milestones/protocol/crash-report';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { BuildSettings } from '../config/build-settings';
import { clock } from './adapters/clock';
import { installErrorReports } from './adapters/error-reports';
import { keychain } from './adapters/keychain';
import { location } from './adapters/location';
import { createNetwork } from './adapters/network';
import { createNotifications } from './adapters/notifications';
import { randomness } from './adapters/randomness';
import { createStorage } from './adapters/storage';
import { createSystem } from './adapters/system';
import { createThumbnails } from './adapters/thumbnails';

export interface Phone {
  system: System;
  /** The one open journal, which the location task and the screens share. */
  services: () => Promise<Services>;
  wake: Wake;
}

/** Hands the core this device's ports. Nothing is opened until it is needed. */
export function createPhone(widgets: Widgets): Phone {
  const { version = '', extra } = Constants.expoConfig ?? {};
  const { serverUrl = null, rollbarToken = null, variant } = extra?.settings as BuildSettings;

  const network = createNetwork();
  const errors = installErrorReports(
    createCrashReports(
      { clock, network },
      {
        url: ROLLBAR_URL,
        token: rollbarToken,
        context: { environment: variant, platform: Platform.OS === 'ios' ? 'ios' : 'android', version },
        isAllowed: async () => (await (await services()).settings.get()).crashReports,
      },
    ),
  );
  const ports = {
    clock,
    errors,
    keychain,
    location,
    network,
    notifications: createNotifications(clock),
    randomness,
    storage: createStorage({ borders, gazetteer, shapes }),
    system: createSystem(),
    thumbnails: createThumbnails(),
    widgets,
  };
  const services: Phone['services'] = onFirstUse(() =>
    openServices(ports, { serverUrl, allowHttp: variant === 'development' }),
  );

  return { system: ports.system, services, wake: createWake(services, ports) };
}
