const UNITS: [names: RegExp, metres: number][] = [
  [/\b(ft|feet|foot)\b|^['′’]$/, 0.3048],
  [/\bkm\b/, 1000],
  [/\bcm\b/, 0.01],
  [/\bmm\b/, 0.001],
  [/\b(m|metres|meters)\b/, 1],
];

/** Text as spreadsheets dress it, undressed: full-width digits, a typographic minus, quotes after a space. */
export const plainText = (text: string): string =>
  !/["'\u0080-\uffff]/.test(text)
    ? text.trim()
    : text
        .normalize('NFKC')
        .replace(/[−–]/g, '-')
        .trim()
        .replace(/^"(.*)"$|^'/, '$1');

/** A number, or text that is one, with a decimal point or comma. NaN for anything else. */
export function readNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string' || value === '') return NaN;
  const plain = Number(value) || Number(value.replace(',', '.'));
  if (plain) return plain;
  const text = plainText(value)
    .replace(/^-?\d{1,3}([., '])\d{3}(\1\d{3})+$/, (grouped) => grouped.replace(/[., ']/g, ''))
    .replace(',', '.')
    .replace(/^\(([\d.]+)\)$|^([\d.]+)-$/, '-$1$2');
  return text === '' ? NaN : Number(text);
}

/** Metres in one of the unit that some text names, as in "Altitude (ft)". Null where it names none. */
export function metresIn(text: string): number | null {
  const words = text.replace(/([a-z])(?=[A-Z])|_/g, '$1 ').toLowerCase();
  return UNITS.find(([names]) => names.test(words))?.[1] ?? null;
}

/**
 * A length in metres, from text that may group its thousands or name its unit.
 * @param grouping The mark that is not the decimal one, without which "1,234" could be either.
 */
export function readLength(value: unknown, unitM: number, grouping: ',' | '.'): number {
  if (typeof value === 'number') return value * unitM;
  if (typeof value !== 'string' || value === '') return NaN;
  const plain = value.includes(grouping) ? NaN : readNumber(value);
  if (!Number.isNaN(plain)) return plain * unitM;
  const [, number = '', words = ''] = /^(.*\d[-).]?) ?(.*)$/s.exec(plainText(value)) ?? [];
  const digits = number.replace(/[\s']/g, '');
  const grouped = /^-?[1-9]\d{0,2}([.,])\d{3}(?!\d)/.exec(digits)?.[1] === grouping;
  const length = readNumber(grouped ? digits.replace(grouping, '') : digits);
  return words === '' ? length * unitM : length * (metresIn(words) ?? NaN) * (/below/i.test(words) ? -1 : 1);
}
