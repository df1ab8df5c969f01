import { dayOfDate } from '@milestones/core/time/local-time';
import type { Trip } from '@milestones/core/trips/trips';
import { useFormat } from '../state/format';

/** "12 days", counting the first and the last. */
export const useTripLength = ({ from, to }: Trip): string =>
  useFormat().count(dayOfDate(to) - dayOfDate(from) + 1, 'day');
