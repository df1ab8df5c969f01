import type { Atlas } from '@milestones/atlas/atlas';
import type { Fixes } from './fixes/fixes';
import type { History } from './history/history';
import type { Ledger } from './ledger/ledger';
import type { Clock } from './ports/clock';
import type { ErrorReports } from './ports/error-reports';
import type { Keychain } from './ports/keychain';
import type { Location } from './ports/location';
import type { Notifications } from './ports/notifications';
import type { Randomness } from './ports/randomness';
import type { Storage } from './ports/storage';
import type { System } from './ports/system';
import type { Records } from './records/records';
import type { Regions } from './regions/regions';
import type { Settings } from './settings/settings';
import type { Tracking } from './tracking/tracking';
import type { Trips } from './trips/trips';

export interface JournalPorts {
  clock: Clock;
  errors: ErrorReports;
  keychain: Keychain;
  location: Location;
  notifications: Notifications;
  randomness: Randomness;
  storage: Storage;
  system: System;
}

/** The traveller's history and its rules. Sync, photos, imports, widgets and summaries are built on it. */
export interface Journal {
  ports: JournalPorts;
  atlas: Atlas;
  ledger: Ledger;
  settings: Settings;
  tracking: Tracking;
  fixes: Fixes;
  records: Records;
  history: History;
  regions: Regions;
  trips: Trips;
  close(): Promise<void>;
}
