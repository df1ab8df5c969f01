import type { MarkValue } from '@milestones/protocol/marks';
import type { Undo, WriteOptions } from '../ledger/ledger';
import type { Thresholds } from '../records/kinds';

export type Home = MarkValue<'settings', 'home'>;
export type Units = MarkValue<'settings', 'units'>;
export type PastHome = MarkValue<'past_homes', 'home'> & { id: string };

/** These sync. */
export interface AccountSettings extends Thresholds {
  home: Home | null;
  units: Units;
  countFlights: boolean;
}

/** These belong to one device. */
export interface DeviceSettings {
  onboarded: boolean;
  trackingEnabled: boolean;
  notifyRecords: boolean;
  notifyMonthly: boolean;
  notifyYearly: boolean;
  crashReports: boolean;
}

export type SettingsValues = AccountSettings & DeviceSettings;

/** Bad input rejects with an `InputError`, and changes nothing. */
export interface Settings {
  get(): Promise<SettingsValues>;
  update(changes: Partial<SettingsValues>, options?: WriteOptions): Promise<void>;
  /** Oldest first. */
  pastHomes(): Promise<PastHome[]>;
  /** Adds one, or with an id, changes it. */
  savePastHome(home: Omit<PastHome, 'id'> & { id?: string }, options?: WriteOptions): Promise<void>;
  removePastHome(id: string): Promise<Undo>;
}
