import { LIMITS } from '@milestones/protocol/limits';
import { SETTINGS_ID } from '../ids';
import { InputError } from '../input-error';
import type { JournalPorts } from '../journal';
import type { Ledger } from '../ledger/ledger';
import { setUndoably } from '../ledger/undoable';
import { deviceState } from '../storage/device-state';
import type { Database } from '../storage/schema';
import type { Format } from '../text/format';
import { sharedFormat } from '../text/shared-format';
import { today } from '../time/zones';
import { DEFAULT_ACCOUNT_SETTINGS, readScope } from './account-settings';
import type { AccountSettings, DeviceSettings, Settings, SettingsValues } from './settings';

const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  onboarded: false,
  trackingEnabled: true,
  notifyRecords: true,
  notifyMonthly: false,
  notifyYearly: false,
  crashReports: true,
};

const chosenOnDevice = deviceState<Partial<DeviceSettings>>('settings', {});

/** Those of `values` that are set and that `defaults` has a key for. */
function among<T extends object>(defaults: T, values: Partial<T>): Partial<T> {
  const entries = Object.entries(values).filter(([key, value]) => key in defaults && value !== undefined);
  return Object.fromEntries(entries) as Partial<T>;
}

async function readSettings(db: Database): Promise<SettingsValues> {
  const account = among(DEFAULT_ACCOUNT_SETTINGS, await readScope(db));
  return {
    ...DEFAULT_ACCOUNT_SETTINGS,
    ...account,
    ...DEFAULT_DEVICE_SETTINGS,
    ...(await chosenOnDevice.get(db)),
  };
}

function checkThresholds(changes: Partial<SettingsValues>, format: Format): void {
  const degrees = (value: number): string => `${format.number(value, 4)}°`;
  const rules = [
    ['thresholdLatDeg', LIMITS.thresholdDeg, degrees],
    ['thresholdLonDeg', LIMITS.thresholdDeg, degrees],
    ['thresholdAltM', LIMITS.thresholdAltM, (value: number): string => format.altitude(value)],
  ] as const;
  for (const [field, { min, max }, show] of rules) {
    const value = changes[field];
    if (value !== undefined && !(value >= min && value <= max)) {
      throw new InputError(`Enter a threshold between ${show(min)} and ${show(max)}.`, field);
    }
  }
}

export function createSettings(ledger: Ledger, { clock, randomness, system }: JournalPorts): Settings {
  return {
    get: () => readSettings(ledger.db),

    async update(changes, options) {
      await ledger.write(async (write) => {
        const held = await readSettings(write.db);
        checkThresholds(changes, sharedFormat(system.locale(), changes.units ?? held.units));
        const account = among(DEFAULT_ACCOUNT_SETTINGS, changes);
        for (const field of Object.keys(account) as (keyof AccountSettings)[]) {
          await write.setMark('settings', SETTINGS_ID, field, account[field] ?? null);
        }
        const device = among(DEFAULT_DEVICE_SETTINGS, changes);
        await chosenOnDevice.set(write.db, { ...(await chosenOnDevice.get(write.db)), ...device });
      }, options);
    },

    pastHomes: async () => (await readScope(ledger.db)).pastHomes,

    async savePastHome({ id = randomness.uuid(), ...home }, options) {
      if (home.until > today(clock)) throw new InputError('Enter a day that is not in the future.', 'until');
      await ledger.write((write) => write.setMark('past_homes', id, 'home', home), options);
    },

    removePastHome: (id) => setUndoably(ledger, { entity: 'past_homes', id, field: 'home' }, () => null),
  };
}
