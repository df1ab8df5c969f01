import type { Reading } from '../../fixes/reading';
import { HOUR_MS, MINUTE_MS } from '../../time/local-time';
import { plainText, readNumber } from './numbers';

export type Time = Required<Pick<Reading, 'time' | 'zoneless'>>;

/** Which comes first in a date such as 03/04/2024. */
export type DateOrder = 'day' | 'month';

const NO_TIME: Time = { time: null, zoneless: false };
const LONGEST_TIME = 100;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

// The one form that every engine's Date.parse must read, less the days that only some months have.
const STANDARD = /^\d{4}-\d\d-(?:[01]\d|2[0-8])T\d\d:\d\d:\d\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;
const YEAR_FIRST = /^(\d{4})[-/.:](\d\d?)[-/.:](\d\d?)(.*)$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)((?:[T ].*|\d{6}Z?)?)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(.*)$/;
const DAY_THEN_NAME = /^(?:[a-z]+,? )?(\d\d?)[-. ]+([a-z]{3})[a-z]*[-., ]+(\d{4}|\d\d)(.*)$/i;
const NAME_THEN_DAY = /^(?:[a-z]+,? )?([a-z]{3})[a-z]*\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})(.*)$/i;
const CLOCK =
  /^(?:T|_|,? +(?:at )?)?(\d\d?)[:.]?(\d\d)(?:[:.]?(\d\d(?:[.,]\d+)?))? ?(?:([ap])\.?m\b\.?)? ?(.*)$/i;
const OFFSET = /^(?:Z|UTC|GMT)?(?: ?([+-])(\d\d?):?(\d\d)?)?(?: ?[[(].*| [a-z]+)?$/i;

function onDate(yearText: string, month: number, day: number, clockText: string): Time {
  const written = Number(yearText);
  const year = yearText.length > 2 ? written : written + (written < 70 ? 2000 : 1900);
  const midnight = Date.UTC(year, month - 1, day);
  if (year < 100 || month < 1 || month > 12 || day < 1 || midnight >= Date.UTC(year, month, 1))
    return NO_TIME;
  if (clockText === '') return { time: midnight + 12 * HOUR_MS, zoneless: true };

  const clock = CLOCK.exec(clockText);
  if (!clock) return NO_TIME;
  const [, hours, minutes, seconds = '0', half, zone] = clock;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const second = Number(seconds.replace(',', '.'));
  if (hour > 24 || Number(minutes) > 59 || second >= 61) return NO_TIME;
  const time = midnight + hour * HOUR_MS + Number(minutes) * MINUTE_MS + Math.floor(second * 1000 + 1e-6);

  const offset = zone === '' ? null : OFFSET.exec(zone);
  // An abbreviation such as CST names several zones, so the place decides.
  if (!offset) return /^[a-z]{0,5}$/i.test(zone) ? { time, zoneless: true } : NO_TIME;
  const [, sign, aheadHours = 0, aheadMinutes = 0] = offset;
  const aheadMs = Number(aheadHours) * HOUR_MS + Number(aheadMinutes) * MINUTE_MS;
  return { time: sign === '-' ? time + aheadMs : time - aheadMs, zoneless: false };
}

/** Seconds, or thousandths, millionths or billionths of one: only one of them gives a date of our age. */
function sinceEpoch(count: number): Time {
  if (!Number.isFinite(count)) return NO_TIME;
  const time = count < 1e11 ? count * 1e3 : count < 1e14 ? count : count < 1e17 ? count / 1e3 : count / 1e6;
  return { time, zoneless: false };
}

/** A date and time as machines and spreadsheets write them. A date alone is local noon. */
export function readTime(value: unknown, order?: DateOrder): Time {
  if (typeof value === 'number') return sinceEpoch(value);
  if (typeof value !== 'string') return NO_TIME;
  const time = STANDARD.test(value) ? Date.parse(value) : NaN;
  if (!Number.isNaN(time)) return { time, zoneless: false };
  const text = plainText(value);
  if (text.length > LONGEST_TIME) return NO_TIME;

  let match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (match) return onDate(match[1], Number(match[2]), Number(match[3]), match[4]);
  if ((match = YEAR_LAST.exec(text))) {
    const first = order ?? dateOrderOf(text);
    if (first === 'either') return NO_TIME;
    const [day, month] = first === 'day' ? [match[1], match[3]] : [match[3], match[1]];
    return onDate(match[4], Number(month), Number(day), match[5]);
  }
  const monthOf = (name: string): number => MONTHS.indexOf(name.toLowerCase()) + 1;
  if ((match = DAY_THEN_NAME.exec(text)))
    return onDate(match[3], monthOf(match[2]), Number(match[1]), match[4]);
  if ((match = NAME_THEN_DAY.exec(text)))
    return onDate(match[3], monthOf(match[1]), Number(match[2]), match[4]);
  return sinceEpoch(readNumber(text));
}

/** What a date with its year last shows about the order of day and month. Null where that makes no difference. */
export function dateOrderOf(text: string): DateOrder | 'either' | null {
  const match = YEAR_LAST.exec(text.trim());
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[3])];
  if (second > 12) return 'month';
  if (first > 12 || match[2] === '.') return 'day';
  return first === second ? null : 'either';
}
