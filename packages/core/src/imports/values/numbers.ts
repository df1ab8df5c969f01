const METRES_PER_FOOT = 0.3048;

/** Text as spreadsheets dress it, undressed: full-width digits, a typographic minus, quotes after a space. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .trim()
    .replace(/^"(.*)"$|^'/, '$1');

/** A number, or text that is one, with a decimal point or comma. NaN for anything else. */
export function readNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string') return NaN;
  const plain = Number(value);
  if (plain) return plain;
  const text = plainText(value)
    .replace(',', '.')
    .replace(/^\(([\d.]+)\)$|^([\d.]+)-$/, '-$1$2');
  return text === '' ? NaN : Number(text);
}

/** Metres in one of the unit that some text names, as in "Altitude (ft)". Null where it names none. */
export function metresIn(text: string): number | null {
  if (/(^|[^a-z])(ft|feet)\b/i.test(text) || /[a-z](Ft|Feet)$/.test(text)) return METRES_PER_FOOT;
  return /(^|[^a-z])(m|metres|meters)\b/i.test(text) ? 1 : null;
}

/**
 * A length in metres, from text that may group its thousands or name its unit.
 * @param grouping The mark that is not the decimal one, without which "1,234" could be either.
 */
export function readLength(value: unknown, unitM: number, grouping: ',' | '.'): number {
  if (typeof value !== 'string') return readNumber(value) * unitM;
  if (grouping === ',' && Number(value)) return Number(value) * unitM;
  const digits = plainText(value).replace(/[\s']|(ft|feet|m|metres|meters)$/gi, '');
  const grouped = /^-?[1-9]\d{0,2}([.,])\d{3}(?!\d)/.exec(digits)?.[1] === grouping;
  return readNumber(grouped ? digits.replace(grouping, '') : digits) * (metresIn(value) ?? unitM);
}
