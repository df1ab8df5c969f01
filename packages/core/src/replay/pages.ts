import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../storage/schema';
import { DAY_MS, utcDay } from '../time/local-time';
import type { Stretch } from './stale';

export type FixQuery = SelectQueryBuilder<Tables, 'fixes', object>;

const FIXES_PER_PAGE = 5000;

export const startOfDay = (time: number): number => utcDay(time) * DAY_MS;
export const endOfDay = (time: number): number => startOfDay(time) + DAY_MS - 1;

/** The time of the nth fix beyond a time, or null where there are fewer. */
export async function timeOfNth(
  fixes: FixQuery,
  nth: number,
  side: '<' | '>',
  time: number,
): Promise<number | null> {
  const row = await fixes
    .select('taken_at')
    .where('taken_at', side, time)
    .orderBy('taken_at', side === '<' ? 'desc' : 'asc')
    .limit(sql.lit(1))
    .offset(sql.lit(nth - 1))
    .executeTakeFirst();
  return row?.taken_at ?? null;
}

/** Cuts the UTC days that a stretch touches into pages of a few thousand fixes, so that memory stays bounded. */
export async function* pagesOfDays(fixes: FixQuery, stretch: Stretch): AsyncGenerator<Stretch> {
  const end = endOfDay(stretch.to);
  for (let from = startOfDay(stretch.from); from <= end;) {
    const cut =
      endOfDay(from) === end
        ? null
        : await timeOfNth(fixes.where('taken_at', '<=', end), FIXES_PER_PAGE, '>', from);
    const to = endOfDay(cut ?? end);
    yield { from, to };
    from = to + 1;
  }
}
