import type { Reading } from '../fixes/reading';

export interface LocationPermission {
  access: 'undetermined' | 'denied' | 'foreground' | 'always';
  /** False where the user allows an approximate location only. */
  precise: boolean;
}

export interface Delivery {
  /** In any order, and perhaps repeated. */
  readings: readonly Reading[];
  /** Names the receiver, where these do not continue the device's own track. */
  receiver?: string;
}

export interface Location {
  /** Location switched off for the whole device reads as denied. */
  permission(): Promise<LocationPermission>;
  requestForeground(): Promise<void>;
  requestAlways(): Promise<void>;
  /** One accurate reading. Rejects if none can be had. */
  current(): Promise<Delivery>;
  /** Updates while the app is open. Resolves to a function that stops them. */
  watch(listener: (delivery: Delivery) => void): Promise<() => void>;
  /** Low-power updates that outlive the app; the entry point hands them to `tracking.deliver`. Safe to repeat. */
  startBackground(): Promise<void>;
  /** Safe to call when they are not running. */
  stopBackground(): Promise<void>;
}
