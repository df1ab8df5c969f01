import type { Reading } from '@milestones/core/fixes/reading';
import type { Clock } from '@milestones/core/ports/clock';
import type { Delivery, Location, LocationPermission } from '@milestones/core/ports/location';
import type { System } from '@milestones/core/ports/system';
import { proxy } from 'valtio/vanilla';
import { createListeners } from './listeners';

/** A place to be at. Accuracies that are left out are those of a good fix. */
export type Whereabouts = Pick<Reading, 'lat' | 'lon' | 'altitudeM' | 'accuracyM' | 'verticalAccuracyM'>;

export interface LocationState extends LocationPermission {
  /** Like a phone, it puts each question to the user once. */
  askedForAlways: boolean;
  /** Null without a signal. */
  position: Whereabouts | null;
  /** Each jump starts a track of its own. */
  jumps: number;
  backgroundUpdates: boolean;
}

export interface LocationStandIn extends Location {
  readonly state: LocationState;
  /** The user's answer to a permission request. Replace it to refuse. */
  ask: (access: 'foreground' | 'always') => Promise<boolean>;
  /** What the entry point defines to receive background updates. */
  backgroundTask: ((delivery: Delivery) => Promise<void>) | null;
  /** Moves along readings, as one delivery on the current track. Resolves to whether the app was told. */
  travel(readings: readonly Reading[]): Promise<boolean>;
  /** Is somewhere else now, on a new track, so that no speed rule sets the fix aside. */
  jumpTo(place: Whereabouts): Promise<boolean>;
  /** Has no position until it is next moved. */
  loseSignal(): void;
}

export const GOOD_FIX = { accuracyM: 10, verticalAccuracyM: 5 };

const approximate = (reading: Reading): Reading => ({
  time: reading.time,
  lat: Math.round(reading.lat * 20) / 20,
  lon: Math.round(reading.lon * 20) / 20,
  accuracyM: 5000,
});

/** By default it may always be used, and has no signal until it is moved. */
export function createLocation(
  { clock, system }: { clock: Clock; system: System },
  initial: Partial<LocationState> = {},
): LocationStandIn {
  const state = proxy<LocationState>({
    access: 'always',
    precise: true,
    askedForAlways: false,
    position: null,
    jumps: 0,
    backgroundUpdates: false,
    ...initial,
  });
  const watchers = createListeners<Delivery>();

  const allowed = (): boolean => state.access === 'foreground' || state.access === 'always';

  function requirePermission(): void {
    if (!allowed()) throw new Error('The app may not use the location.');
  }

  const deliveryOf = (readings: readonly Reading[]): Delivery => ({
    readings: readings.map((reading) => (state.precise ? { ...GOOD_FIX, ...reading } : approximate(reading))),
    ...(state.jumps > 0 && { receiver: `jump-${state.jumps}` }),
  });

  const location: LocationStandIn = {
    state,
    ask: async () => true,
    backgroundTask: null,
    permission: async () => ({ access: state.access, precise: state.precise }),
    async requestForeground() {
      if (state.access !== 'undetermined') return;
      state.access = (await location.ask('foreground')) ? 'foreground' : 'denied';
    },
    async requestAlways() {
      if (state.access !== 'foreground' || state.askedForAlways) return;
      if (await location.ask('always')) state.access = 'always';
      state.askedForAlways = true;
    },
    async current() {
      requirePermission();
      if (!state.position) throw new Error('The location is unavailable.');
      return deliveryOf([{ ...state.position, time: clock.now() }]);
    },
    async watch(listener) {
      requirePermission();
      return watchers.add(listener);
    },
    async startBackground() {
      requirePermission();
      state.backgroundUpdates = true;
    },
    async stopBackground() {
      state.backgroundUpdates = false;
    },
    async travel(readings) {
      const { lat, lon, altitudeM, accuracyM, verticalAccuracyM } = {
        ...GOOD_FIX,
        ...readings[readings.length - 1],
      };
      state.position = { lat, lon, altitudeM, accuracyM, verticalAccuracyM };
      const delivery = deliveryOf(readings);
      const watched = allowed() && system.isForeground() && watchers.count() > 0;
      const task = state.access === 'always' && state.backgroundUpdates ? location.backgroundTask : null;
      // An open app that also tracks in the background hears of a move twice, as on a phone.
      if (watched) watchers.emit(delivery);
      await task?.(delivery);
      return watched || task !== null;
    },
    jumpTo(place) {
      state.jumps += 1;
      return location.travel([{ ...place, time: clock.now() }]);
    },
    loseSignal: () => void (state.position = null),
  };
  return location;
}
