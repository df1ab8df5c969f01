/** A prefix of more names than this is answered from a shortlist, so no search reads more. */
const MAX_SCAN = 300;
const SHORTLIST_LENGTH = 50;

export type NameRow = [key: string, place: number, score: number];

function best(rows: NameRow[]): Map<number, number> {
  const scores = new Map<number, number>();
  for (const [, place, score] of [...rows].sort((a, b) => b[2] - a[2])) {
    if (!scores.has(place)) scores.set(place, score);
    if (scores.size === SHORTLIST_LENGTH) break;
  }
  return scores;
}

/** The likeliest places for every crowded prefix that extends `prefix`. All of `names` start with it. */
export function shortlists(names: NameRow[], prefix = ''): NameRow[] {
  const groups = new Map<string, NameRow[]>();
  for (const row of names) {
    const next = row[0].charAt(prefix.length);
    if (next && !groups.get(next)?.push(row)) groups.set(next, [row]);
  }
  return [...groups]
    .filter(([, rows]) => rows.length > MAX_SCAN)
    .flatMap(([next, rows]) => [
      ...[...best(rows)].map(([place, score]): NameRow => [prefix + next, place, score]),
      ...shortlists(rows, prefix + next),
    ]);
}
