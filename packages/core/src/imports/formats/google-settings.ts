import { NoLocations } from '../parsers/faults';
import type { JsonFormat } from './format';

/** Takeout's Settings.json, which is all that Takeout holds once Timeline has moved to the phone. */
export const googleSettings: JsonFormat = {
  name: 'Google Timeline settings',
  recognises: (entry) => entry.deviceSettings !== undefined,
  read(): void {
    throw new NoLocations(
      'holds your Google Timeline settings, but no locations. Export the Timeline itself from your phone.',
    );
  },
};
