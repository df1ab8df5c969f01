import type { LocalDate } from '@milestones/core/time/local-time';
import { today } from '@milestones/core/time/zones';
import { useSyncExternalStore } from 'react';
import { useApp } from './app';

/** The device's date, looked at again on each return: an app can lie suspended for weeks. */
export function useToday(): LocalDate {
  const { clock, system } = useApp().ports;
  return useSyncExternalStore(system.onForegroundChange, () => today(clock));
}
