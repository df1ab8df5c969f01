import { KINDS, type Kind } from '@milestones/core/records/kinds';
import type { Format } from '@milestones/core/text/format';
import { UNITS } from '@milestones/core/text/units';
import type { Series } from './plot';

/** How a kind's values lie along a chart's upright axis. */
export interface ValueAxis extends Pick<Series, 'leastSpan' | 'limits' | 'fromZero' | 'descends'> {
  /** From a stored value to the user's units, in which the ticks are round. */
  shown(value: number): number;
  label(tick: number): string;
}

export function axisOf(kind: Kind, format: Format): ValueAxis {
  const { measures, sign } = KINDS[kind];
  if (measures === 'altitude' || measures === 'distance') {
    const { size, symbol } = UNITS[format.units][measures];
    return {
      fromZero: true,
      leastSpan: 10,
      shown: (value) => value / size,
      label: (tick) => `${format.number(tick)} ${symbol}`,
    };
  }
  const limit = measures === 'latitude' ? 90 : 180;
  return {
    leastSpan: 1,
    limits: [-limit, limit],
    descends: sign < 0,
    shown: (value) => value * sign,
    label(tick) {
      const side = tick % 180 === 0 ? '' : ` ${format.quantity(kind, tick * sign).unit}`;
      return `${format.number(Math.abs(tick), 1)}°${side}`;
    },
  };
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();

function dateFormat(locale: string, day?: 'numeric'): Intl.DateTimeFormat {
  const key = `${locale} ${day}`;
  const format =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, { month: 'short', day, timeZone: 'UTC' });
  dateFormats.set(key, format);
  return format;
}

/** Days where the ticks fall within months, and otherwise months, with the year in January's place. */
export function timeLabels(times: readonly number[], locale: string): string[] {
  const dates = times.map((time) => new Date(time));
  if (dates.some((date) => date.getUTCDate() !== 1))
    return dates.map((date) => dateFormat(locale, 'numeric').format(date));
  return dates.map((date) =>
    date.getUTCMonth() === 0 ? String(date.getUTCFullYear()) : dateFormat(locale).format(date),
  );
}
