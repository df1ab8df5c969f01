import type { Reading } from '@milestones/core/fixes/reading';
import type { Delivery, Location } from '@milestones/core/ports/location';
import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

/** The system keeps this name across updates of the app, and drops for good a task that is not defined. */
const TASK = 'milestones-location';

const FIX_TIMEOUT_MS = 30_000;

/** The least power that meets the 500 m rule: the next accuracy down is a kilometre. */
const LOW_POWER = {
  accuracy: ExpoLocation.Accuracy.Balanced,
  distanceInterval: 500,
  timeInterval: 60_000,
  mayShowUserSettingsDialog: false,
};

type Datum = 'ellipsoid' | 'seaLevel';

// Only iOS's foreground fixes are measured from sea level.
const FOREGROUND_DATUM: Datum = Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid';

function readingOf({ coords, timestamp }: ExpoLocation.LocationObject, datum: Datum): Reading {
  const { latitude: lat, longitude: lon, altitude, altitudeAccuracy, speed } = coords;
  // For a value that it lacks, iOS gives a negative number and Android a zero.
  const measured = (altitudeAccuracy ?? 0) > 0 ? altitude : null;
  const hasSpeed = speed !== null && (Platform.OS === 'ios' ? speed >= 0 : speed > 0);
  return {
    lat,
    lon,
    time: timestamp,
    accuracyM: coords.accuracy,
    altitudeM: measured,
    ellipsoidal: datum === 'ellipsoid',
    verticalAccuracyM: measured === null ? null : altitudeAccuracy,
    speedMps: hasSpeed ? speed : null,
  };
}

const foregroundDelivery = (fix: ExpoLocation.LocationObject): Delivery => ({
  readings: [readingOf(fix, FOREGROUND_DATUM)],
});

export const location: Location = {
  async permission() {
    const [enabled, foreground, background] = await Promise.all([
      ExpoLocation.hasServicesEnabledAsync(),
      ExpoLocation.getForegroundPermissionsAsync(),
      ExpoLocation.getBackgroundPermissionsAsync(),
    ]);
    if (!enabled || foreground.status === ExpoLocation.PermissionStatus.DENIED) {
      return { access: 'denied', precise: true };
    }
    if (!foreground.granted) return { access: 'undetermined', precise: true };
    return {
      access: background.granted ? 'always' : 'foreground',
      precise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    };
  },
  async requestForeground() {
    await ExpoLocation.requestForegroundPermissionsAsync();
  },
  async requestAlways() {
    await ExpoLocation.requestBackgroundPermissionsAsync();
  },
  current: () =>
    new Promise((resolve, reject) => {
      // The library has no timeout, and indoors its request can stay open.
      const timer = setTimeout(() => reject(new Error('The location request timed out.')), FIX_TIMEOUT_MS);
      ExpoLocation.getCurrentPositionAsync({
        accuracy: ExpoLocation.Accuracy.High,
        mayShowUserSettingsDialog: false,
      })
        .finally(() => clearTimeout(timer))
        .then(foregroundDelivery)
        .then(resolve, reject);
    }),
  async watch(listener) {
    const updates = await ExpoLocation.watchPositionAsync(LOW_POWER, (fix) =>
      listener(foregroundDelivery(fix)),
    );
    return () => updates.remove();
  },
  // On iOS this also starts significant-change monitoring, which relaunches the app after it has been closed.
  startBackground: () =>
    ExpoLocation.startLocationUpdatesAsync(TASK, { ...LOW_POWER, pausesUpdatesAutomatically: true }),
  async stopBackground() {
    // Stopping a task that is not running throws.
    if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK))
      await ExpoLocation.stopLocationUpdatesAsync(TASK);
  },
};

/** Must be called while the entry file is evaluated. The system may suspend the app once `deliver` resolves. */
export function defineLocationTask(deliver: (delivery: Delivery) => Promise<void>): void {
  defineTask<{ locations?: ExpoLocation.LocationObject[] } | null>(TASK, async ({ data }) => {
    // An event with no fixes tells of a lost signal or a withdrawn permission, which the screens already show.
    const readings = (data?.locations ?? []).map((fix) => readingOf(fix, 'ellipsoid'));
    if (readings.length > 0) await deliver({ readings });
  });
}
