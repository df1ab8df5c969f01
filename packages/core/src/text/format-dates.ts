import { DAY_MS, MINUTE_MS, dayOfDate, type LocalDate, type LocalTime } from '../time/local-time';
import { rangeOfPeriod, type Period } from '../time/period';
import { western } from './western';

/** Dates read as the clocks of the place showed them, wherever the device is now. */
export interface DateFormat {
  /** "Aug 5, 2010". */
  date(when: LocalTime | LocalDate): string;
  /** "Aug 5, 2010, 4:23 PM". */
  dateTime(when: LocalTime): string;
  time(when: LocalTime): string;
  /** "Aug 5 – Aug 19, 2010". */
  dateRange(from: LocalDate, to: LocalDate): string;
  /** "2010" or "August 2010". */
  period(period: Period): string;
}

const wallTime = (when: LocalTime | LocalDate): number =>
  typeof when === 'string' ? dayOfDate(when) * DAY_MS : when.takenAt + when.utcOffsetMin * MINUTE_MS;

export function createDateFormat(locale: string): DateFormat {
  const formatter = (options: Intl.DateTimeFormatOptions): DateFormat['date'] => {
    // Made on first use: each costs milliseconds, and a background wake needs few or none.
    let format: Intl.DateTimeFormat | undefined;
    return (when) =>
      (format ??= new Intl.DateTimeFormat(western(locale), { ...options, timeZone: 'UTC' })).format(
        wallTime(when),
      );
  };
  const day = { month: 'short', day: 'numeric' } as const;
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  const date = formatter({ year: 'numeric', ...day });
  const dayOfYear = formatter(day);
  const month = formatter({ year: 'numeric', month: 'long' });

  return {
    date,
    dateTime: formatter({ year: 'numeric', ...day, ...clock }),
    time: formatter(clock),
    dateRange(from, to) {
      if (from === to) return date(from);
      return `${from.slice(0, 4) === to.slice(0, 4) ? dayOfYear(from) : date(from)} – ${date(to)}`;
    },
    period: (period) => (period.length === 4 ? period : month(rangeOfPeriod(period).from)),
  };
}
