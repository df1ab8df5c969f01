import type { Randomness } from '@milestones/core/ports/randomness';
import { createClock, type ClockStandIn, type ClockState } from './clock';
import { createErrorReports, type ErrorReportsStandIn } from './error-reports';
import { createKeychain, type KeychainStandIn, type KeychainState } from './keychain';
import { createLocation, type LocationStandIn, type LocationState } from './location';
import { createNetwork, type NetworkStandIn, type NetworkState } from './network';
import { createNotifications, type NotificationsStandIn, type NotificationsState } from './notifications';
import { createRandomness } from './randomness';
import { createSystem, type SystemStandIn, type SystemState } from './system';

/** How a device starts. It is plain JSON, so the preview can keep it across a reload. */
export interface DeviceSetup {
  clock?: Partial<ClockState>;
  keychain?: Partial<KeychainState>;
  location?: Partial<LocationState>;
  network?: Partial<NetworkState>;
  notifications?: Partial<NotificationsState>;
  system?: Partial<SystemState>;
}

export interface Device {
  clock: ClockStandIn;
  errors: ErrorReportsStandIn;
  keychain: KeychainStandIn;
  location: LocationStandIn;
  network: NetworkStandIn;
  notifications: NotificationsStandIn;
  randomness: Randomness;
  system: SystemStandIn;
}

/** The stand-ins that make up one phone, tied to one clock. */
export function createDevice(setup: DeviceSetup = {}): Device {
  const clock = createClock(setup.clock);
  const system = createSystem(setup.system);
  return {
    clock,
    errors: createErrorReports(),
    keychain: createKeychain(setup.keychain),
    location: createLocation({ clock, system }, setup.location),
    network: createNetwork(setup.network),
    notifications: createNotifications({ clock, system }, setup.notifications),
    randomness: createRandomness(),
    system,
  };
}
