/** Numbers as people type them. Each parser throws an `InputError` that says what is wrong. */
import { InputError } from '../input-error';
import type { Units } from '../settings/settings';
import { UNITS } from './units';

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[+-]?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d*)?$/;
const UNIT_WORDS: readonly [RegExp, Units][] = [
  [/(m|met(er|re)s?)\.?$/, 'metric'],
  [/(ft|feet|foot|['′’])\.?$/, 'imperial'],
];

const tidy = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200e\u200f\u061c]/g, '')
    .replace(/[−–]/, '-');

function plainNumber(digits: string, example: string): number {
  if (!PLAIN.test(digits)) throw new InputError(`Enter a number, such as ${example}.`);
  return Number(digits.replace(',', '.'));
}

/** No angle reaches a thousand, so a comma or a point is always the decimal mark. */
export const parseDegrees = (text: string): number =>
  plainNumber(tidy(text).replace(/(°|deg\w*)$/, ''), '0.1');

/**
 * Gives metres. A typed unit wins over `units`. Nobody types an altitude to the millimetre, so "4,401" and
 * "4.401" are both 4401 in any locale.
 */
export function parseAltitude(text: string, units: Units): number {
  const typed = tidy(text);
  const [word, typedUnits] = UNIT_WORDS.find(([pattern]) => pattern.test(typed)) ?? [/$/, units];
  const digits = typed.replace(word, '').replace(/['’]/g, '');
  const groupMark = GROUPED.exec(digits)?.[1];
  return (
    plainNumber(groupMark ? digits.split(groupMark).join('') : digits, '1500') *
    UNITS[typedUnits].altitude.size
  );
}
