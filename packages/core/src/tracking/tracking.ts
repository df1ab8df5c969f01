import type { Delivery, LocationPermission } from '../ports/location';

export interface TrackingStatus extends LocationPermission {
  mode: 'off' | 'foreground' | 'background';
  /** A delivery could not be saved, as on a full disk. It is tried again with the next one. */
  unsaved: boolean;
}

export interface Tracking {
  /** Vets, stores and judges the readings, and resolves once their notifications are out. */
  deliver(delivery: Delivery): Promise<void>;
  status(): Promise<TrackingStatus>;
  /**
   * Starts or stops updates to match the permission and the setting. It runs by itself on opening, on returning
   * to the app and when the setting changes; call it after asking for a permission.
   */
  refresh(): Promise<void>;
}
