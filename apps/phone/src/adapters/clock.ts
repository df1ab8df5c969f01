import type { Clock } from '@milestones/core/ports/clock';
import { getCalendars } from 'expo-localization';

export const clock: Clock = {
  now: () => Date.now(),
  // The system is asked each time, since the app can run on through a journey across zones.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
