import { DAY_MS, dateOfDay, type LocalDate } from './local-time';

/** A year, "YYYY", or a month, "YYYY-MM". */
export type Period = string;

/** Local dates, both included. A missing end is open. */
export interface DateRange {
  from?: LocalDate;
  to?: LocalDate;
}

export type TimeFrame = 'all' | 'thisYear' | 'last12Months' | 'thisMonth';

const dateAt = (year: number, month: number, day: number): LocalDate =>
  dateOfDay(Date.UTC(year, month - 1, day) / DAY_MS);

export function rangeOfPeriod(period: Period): Required<DateRange> {
  const [year, month] = period.split('-').map(Number);
  return month
    ? { from: dateAt(year, month, 1), to: dateAt(year, month + 1, 0) }
    : { from: dateAt(year, 1, 1), to: dateAt(year, 12, 31) };
}

export function rangeOfTimeFrame(frame: TimeFrame, today: LocalDate): DateRange {
  const [year, month, day] = today.split('-').map(Number);
  switch (frame) {
    case 'all':
      return {};
    case 'thisYear':
      return rangeOfPeriod(today.slice(0, 4));
    case 'thisMonth':
      return rangeOfPeriod(today.slice(0, 7));
    case 'last12Months':
      return { from: dateAt(year - 1, month, day) };
  }
}
