import type { WallTime } from '../ports/notifications';
import { dateOfDay, dayOfDate, type LocalDate } from '../time/local-time';
import { rangeOfPeriod, type Period } from '../time/period';

export const isYear = (period: Period): boolean => period.length === 4;

/** Nine in the morning of the day after it ends. */
export function dueAt(period: Period): WallTime {
  const [year, month, day] = dateOfDay(dayOfDate(rangeOfPeriod(period).to) + 1)
    .split('-')
    .map(Number);
  return { year, month, day, hour: 9 };
}

/** The periods whose summary can still be ahead. Yesterday's are among them for the small hours of the 1st. */
export const recentPeriods = (today: LocalDate): Period[] =>
  [dateOfDay(dayOfDate(today) - 1), today].flatMap((date) => [date.slice(0, 7), date.slice(0, 4)]);
