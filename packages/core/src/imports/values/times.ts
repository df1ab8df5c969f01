import { HOUR_MS, MINUTE_MS } from '../../time/local-time';
import { plainText, readNumber } from './numbers';

/** A reading's time, with what else its spelling showed. */
export interface Time {
  time: number | null;
  zoneless?: boolean;
  /** Noon stands in for the time of day. */
  dateOnly?: boolean;
  /** Of a date with its year last. With `either` it has no time. */
  order?: DateOrder | 'either';
  /** The text, where it gave no time. */
  unreadable?: string;
}

/** Which comes first in a date such as 03/04/2024. */
export type DateOrder = 'day' | 'month';

const NO_TIME: Time = { time: null };
const LONGEST_TIME = 100;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

// The one form that every engine's Date.parse must read, less the days that only some months have.
const STANDARD = /^\d{4}-\d\d-(?:[01]\d|2[0-8])T\d\d:\d\d:\d\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;
const YEAR_FIRST = /^(\d{4})[-/.:](\d\d?)[-/.:](\d\d?)(.*)$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)((?:[T ].*|\d{4}(?:\d\d)?Z?)?)$/;
// Not 24-03-05, which is 2024 in Sweden and 2005 in the Netherlands.
const YEAR_LAST = /^(?!\d\d-\d\d-\d\d(?!\d))(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(.*)$/;
const DAY_THEN_NAME = /^(?:[a-z]+,? )?(\d\d?)(?:st|nd|rd|th)?[-. ]+([a-z]{3})[a-z]*[-., ]+(\d{4}|\d\d)(.*)$/i;
const NAME_THEN_DAY = /^(?:[a-z]+,? )?([a-z]{3})[a-z]*\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})(.*)$/i;
const CLOCK =
  /^(?:T|_|,? +(?:at )?)?(\d\d?)[:.]?(\d\d)(?:[:.]?(\d\d(?:[.,]\d+)?))? ?(?:([ap])\.?m\b\.?)? ?(.*)$/i;
const OFFSET = /^(?:Z|UTC|GMT)?(?: ?([+-])(\d\d?):?(\d\d)?)?(?: ?[[(].*| [a-z]+)?$/i;
/** Unix time, but neither a spreadsheet's count of days nor what it rounds to 1.70964E+12. */
const NO_EPOCH = /^\d{1,8}(?:[.,]\d+)?$|^\d(?:[.,]\d{1,6})?E\+/i;
/** Hours ahead of UTC. Left out are those, such as CST and IST, that name several zones. */
const ZONES = new Map(
  Object.entries({
    PST: -8,
    PDT: -7,
    MST: -7,
    MDT: -6,
    EST: -5,
    EDT: -4,
    CET: 1,
    CEST: 2,
    EET: 2,
    EEST: 3,
    JST: 9,
  }),
);

/** How far ahead of UTC a zone such as "Z", "GMT-07:00" or "CET" is. */
export function aheadMs(zone: string): number | null {
  const offset = zone === '' ? null : OFFSET.exec(zone);
  if (!offset) return (ZONES.get(zone.toUpperCase()) ?? 0) * HOUR_MS || null;
  const [, sign, hours = 0, minutes = 0] = offset;
  return (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS) * (sign === '-' ? -1 : 1);
}

function onDate(yearText: string, month: number, day: number, clockText: string): Time {
  const written = Number(yearText);
  const year = yearText.length > 2 ? written : written + (written < 70 ? 2000 : 1900);
  const midnight = Date.UTC(year, month - 1, day);
  if (year < 100 || month < 1 || month > 12 || day < 1 || midnight >= Date.UTC(year, month, 1))
    return NO_TIME;
  if (clockText === '') return { time: midnight + 12 * HOUR_MS, zoneless: true, dateOnly: true };

  const clock = CLOCK.exec(clockText);
  if (!clock) return NO_TIME;
  const [, hours, minutes, seconds = '0', half, zone] = clock;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const second = Number(seconds.replace(',', '.'));
  if (hour > 24 || Number(minutes) > 59 || second >= 61) return NO_TIME;
  const time = midnight + hour * HOUR_MS + Number(minutes) * MINUTE_MS + Math.floor(second * 1000 + 1e-6);

  const ahead = aheadMs(zone);
  if (ahead !== null) return { time: time - ahead, zoneless: false };
  return /^[a-z]{0,5}$/i.test(zone) ? { time, zoneless: true } : NO_TIME;
}

/** Seconds, or thousandths, millionths or billionths of one: only one of them gives a date of our age. */
function sinceEpoch(count: number): Time {
  if (!Number.isFinite(count)) return NO_TIME;
  const time = count < 1e11 ? count * 1e3 : count < 1e14 ? count : count < 1e17 ? count / 1e3 : count / 1e6;
  return { time, zoneless: false };
}

function withYearLast(match: RegExpExecArray, order?: DateOrder): Time {
  const first = Number(match[1]);
  const second = Number(match[3]);
  if (first === second) return onDate(match[4], first, second, match[5]);
  const shows = second > 12 ? 'month' : first > 12 || match[2] === '.' ? 'day' : (order ?? 'either');
  const read =
    shows === 'day' ? onDate(match[4], second, first, match[5]) : onDate(match[4], first, second, match[5]);
  return read.time === null ? read : { ...(shows === 'either' ? NO_TIME : read), order: shows };
}

function spelledOut(text: string, order?: DateOrder): Time {
  let match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (match) return onDate(match[1], Number(match[2]), Number(match[3]), match[4]);
  if ((match = YEAR_LAST.exec(text))) return withYearLast(match, order);
  const monthOf = (name: string): number => MONTHS.indexOf(name.toLowerCase()) + 1;
  if ((match = DAY_THEN_NAME.exec(text)))
    return onDate(match[3], monthOf(match[2]), Number(match[1]), match[4]);
  if ((match = NAME_THEN_DAY.exec(text)))
    return onDate(match[3], monthOf(match[1]), Number(match[2]), match[4]);
  return NO_EPOCH.test(text) ? NO_TIME : sinceEpoch(readNumber(text));
}

/** A date and time as machines and spreadsheets write them. A date alone is local noon. */
export function readTime(value: unknown, order?: DateOrder): Time {
  if (typeof value === 'number') return sinceEpoch(value);
  if (typeof value !== 'string') return NO_TIME;
  const time = STANDARD.test(value) ? Date.parse(value) : NaN;
  if (!Number.isNaN(time)) return { time, zoneless: false };
  const text = plainText(value);
  const read = text.length > LONGEST_TIME ? NO_TIME : spelledOut(text, order);
  return read.time === null ? { ...read, unreadable: text } : read;
}
