import { countedAt, scanCounted, type CountedFix } from '../fixes/counted';
import { visitId } from '../ids';
import type { Span } from '../replay/spans';
import type { Scope } from '../settings/account-settings';
import { anyOf, insertRows } from '../storage/bulk';
import type { Tables } from '../storage/schema';
import { localDay } from '../time/local-time';
import type { RegionKey, RegionsSeen } from './sightings';

export type VisitRow = Tables['region_visits'];

type FirstSpan = RegionKey & { span: Span };

function firstSpans(spans: readonly Span[], seen: RegionsSeen): Map<string, FirstSpan> {
  const firsts = new Map<string, FirstSpan>();
  for (const span of spans) {
    for (const region of seen(span.area, span.track, span.lastAt))
      if (!firsts.has(region.id)) firsts.set(region.id, { ...region, span });
  }
  return firsts;
}

async function firstVisits(scope: Scope, firsts: FirstSpan[], seen: RegionsSeen): Promise<VisitRow[]> {
  // A visit opens its span unless a dismissal ends within it, so one query finds nearly all of them.
  const openers = await countedAt(
    scope,
    firsts.map(({ span }) => span.firstAt),
  );

  async function firstFix({ id, span }: FirstSpan): Promise<CountedFix | undefined> {
    const isThere = (fix: CountedFix): boolean =>
      seen(fix.area, fix.track, fix.takenAt).some((region) => region.id === id);
    const opener = openers.find((fix) => fix.takenAt === span.firstAt && isThere(fix));
    if (opener) return opener;
    for await (const page of scanCounted(scope, span.firstAt, span.lastAt))
      if (page.some(isThere)) return page.find(isThere);
    return undefined;
  }

  const visits: VisitRow[] = [];
  for (const first of firsts) {
    const fix = await firstFix(first);
    if (!fix) continue;
    visits.push({
      level: first.level,
      code: first.code,
      fix_id: fix.id,
      taken_at: fix.takenAt,
      local_day: localDay(fix.takenAt, fix.utcOffsetMin),
    });
  }
  return visits;
}

/** Finds the first visits from a time onwards again. Gives them, and those among them of regions that had none. */
export async function replayVisits(
  scope: Scope,
  from: number,
  spans: readonly Span[],
  seen: RegionsSeen,
): Promise<{ visits: VisitRow[]; fresh: VisitRow[] }> {
  const { db } = scope;
  const idOf = ({ level, code }: Pick<VisitRow, 'level' | 'code'>): string => visitId(level, code);
  const replaced = await db
    .deleteFrom('region_visits')
    .where('taken_at', '>=', from)
    .returning(['level', 'code'])
    .execute();
  const firsts = firstSpans(spans, seen);
  const kept = await db
    .selectFrom('region_visits')
    .select(['level', 'code'])
    .where('code', 'in', anyOf([...firsts.values()].map(({ code }) => code)))
    .execute();
  for (const visit of kept) firsts.delete(idOf(visit));

  const visits = firsts.size > 0 ? await firstVisits(scope, [...firsts.values()], seen) : [];
  await insertRows(db, 'region_visits', visits);
  const known = new Set(replaced.map(idOf));
  return { visits, fresh: visits.filter((visit) => !known.has(idOf(visit))) };
}
