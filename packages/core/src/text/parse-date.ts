import { InputError } from '../input-error';
import { DAY_MS, dateOfDay, dayOfDate, type LocalDate } from '../time/local-time';
import { western } from './western';

const DAYS_AGO = new Map([
  ['today', 0],
  ['yesterday', 1],
]);

const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

const wordsOf = (text: string): string[] =>
  text.match(/[\p{L}\p{M}][\p{L}\p{M}.]+/gu)?.map((word) => word.replace(/\./g, '')) ?? [];

/** From 1, or 0 where no word starts the name of exactly one month. */
function monthNamed(words: string[], locale: string): number {
  for (const language of [locale, 'en']) {
    // Within a date, since many languages spell a month differently there.
    const formats = (['long', 'short'] as const).map(
      (month) =>
        new Intl.DateTimeFormat(western(language), {
          day: 'numeric',
          month,
          year: 'numeric',
          timeZone: 'UTC',
        }),
    );
    const names = Array.from({ length: 12 }, (_, month) =>
      formats.flatMap((format) => wordsOf(fold(format.format(Date.UTC(2001, month, 15))))),
    );
    for (const word of words) {
      const matching = names.filter((spellings) =>
        spellings.some((name) => name === word || (word.length > 2 && name.startsWith(word))),
      );
      if (matching.length === 1) return names.indexOf(matching[0]) + 1;
    }
  }
  return 0;
}

function writesMonthFirst(locale: string): boolean {
  const sample = new Intl.DateTimeFormat(western(locale), { timeZone: 'UTC' }).format(Date.UTC(2000, 10, 23));
  return sample.indexOf('11') < sample.indexOf('23');
}

/** The year as typed, the month and the day. */
function partsOf(typed: string, locale: string): [string, number, number] | null {
  const numbers = typed.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  if (numbers.length === 2) {
    const month = monthNamed(wordsOf(typed), locale);
    if (!month) return null;
    return first.length === 4 ? [first, month, Number(second)] : [second, month, Number(first)];
  }
  if (numbers.length !== 3) return null;
  if (first.length === 4) return [first, Number(second), Number(third)];
  const [a, b] = [Number(first), Number(second)];
  const monthFirst = b > 12 || (a <= 12 && !typed.includes('.') && writesMonthFirst(locale));
  return monthFirst ? [third, a, b] : [third, b, a];
}

/**
 * Reads a date as people type it: "2019-07-04", "4.7.2019", "7/4/19", "July 4th, 2019", "today". Where day and
 * month could be swapped the locale decides, so a field should show back what it read. Throws an `InputError`.
 */
export function parseDate(text: string, locale: string, today: LocalDate): LocalDate {
  const typed = fold(text).trim();
  const daysAgo = DAYS_AGO.get(typed);
  if (daysAgo !== undefined) return dateOfDay(dayOfDate(today) - daysAgo);

  const parts = partsOf(typed, locale);
  if (!parts || !/^(\d\d|[1-9]\d{3})$/.test(parts[0])) {
    throw new InputError(`Enter a day, month and year, such as ${today}.`);
  }
  const [digits, month, day] = parts;
  const year = Number(digits.length === 4 ? digits : `${digits <= today.slice(2, 4) ? 20 : 19}${digits}`);
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) {
    throw new InputError('There is no such day in the calendar.');
  }
  return dateOfDay(date.getTime() / DAY_MS);
}
