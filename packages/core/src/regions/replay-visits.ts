import { scanCounted } from '../fixes/counted';
import { visitId } from '../ids';
import type { Span } from '../replay/spans';
import type { Scope } from '../settings/account-settings';
import { anyOf, insertRows } from '../storage/bulk';
import type { Tables } from '../storage/schema';
import { localDay } from '../time/local-time';
import type { RegionsSeen } from './sightings';

export type VisitRow = Tables['region_visits'];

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
  const codes = new Set(
    spans.flatMap((span) => seen(span.area, span.track, span.lastAt)).map(({ code }) => code),
  );
  const kept = await db
    .selectFrom('region_visits')
    .select(['level', 'code'])
    .where('code', 'in', anyOf([...codes]))
    .execute();
  const found = new Set(kept.map(idOf));

  const visits: VisitRow[] = [];
  for (const span of spans) {
    const wanted = seen(span.area, span.track, span.lastAt).filter(({ id }) => !found.has(id));
    if (wanted.length === 0) continue;
    for await (const page of scanCounted(scope, span.firstAt, span.lastAt)) {
      for (const { id, level, code } of wanted) {
        const fix = page.find((each) =>
          seen(each.area, each.track, each.takenAt).some((region) => region.id === id),
        );
        if (!fix || found.has(id)) continue;
        found.add(id);
        visits.push({
          level,
          code,
          fix_id: fix.id,
          taken_at: fix.takenAt,
          local_day: localDay(fix.takenAt, fix.utcOffsetMin),
        });
      }
      if (wanted.every(({ id }) => found.has(id))) break;
    }
  }
  await insertRows(db, 'region_visits', visits);
  const known = new Set(replaced.map(idOf));
  return { visits, fresh: visits.filter((visit) => !known.has(idOf(visit))) };
}
