import type { Reading } from '../../fixes/reading';

export function readTime(value: unknown): Pick<Reading, 'time' | 'zoneless'> {
  const text = String(value).trim();
  const zoneless = !/(Z|[+-]\d\d:?\d\d)$/i.test(text);
  const time = Date.parse(zoneless ? `${text}Z` : text);
  return { time: Number.isNaN(time) ? null : time, zoneless };
}
