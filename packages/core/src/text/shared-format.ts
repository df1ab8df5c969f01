import type { Units } from '../settings/settings';
import { createFormat, type Format } from './format';

let last: Format | undefined;

/** For work that follows every fix: a new format builds its Intl formatters again, at milliseconds each on Hermes. */
export function sharedFormat(locale: string, units: Units): Format {
  if (last?.locale !== locale || last.units !== units) last = createFormat(locale, units);
  return last;
}
