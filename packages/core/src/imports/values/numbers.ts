/** A number, or text that is one, with a decimal point or comma. NaN for anything else. */
export function readNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string' || value.trim() === '') return NaN;
  const plain = Number(value);
  return Number.isNaN(plain) ? Number(value.replace(',', '.').replace('−', '-')) : plain;
}
