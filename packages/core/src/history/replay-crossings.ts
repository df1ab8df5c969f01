import { firstCounted, scanCounted, type CountedFix } from '../fixes/counted';
import { isStruckOut, type RegionsSeen } from '../regions/sightings';
import { bestOf, type Span } from '../replay/spans';
import type { Scope } from '../settings/account-settings';
import { insertRows } from '../storage/bulk';
import type { Tables } from '../storage/schema';
import { localDay } from '../time/local-time';
import type { Parallel } from './history';

const TILT = 23.436;

const PARALLELS: Record<Parallel, number> = {
  'Arctic Circle': 90 - TILT,
  'Tropic of Cancer': TILT,
  Equator: 0,
  'Tropic of Capricorn': -TILT,
  'Antarctic Circle': TILT - 90,
};

async function firstWhere(
  scope: Scope,
  spans: readonly Span[],
  seen: RegionsSeen,
  isBeyond: (lat: number) => boolean,
): Promise<CountedFix | null> {
  for (const span of spans) {
    if (!isBeyond(bestOf(span, 'north')) && !isBeyond(-bestOf(span, 'south'))) continue;
    if (isStruckOut(seen, span, span.lastAt)) continue;
    for await (const page of scanCounted(scope, span.firstAt, span.lastAt)) {
      const first = page.find((fix) => isBeyond(fix.lat) && !isStruckOut(seen, fix, fix.takenAt));
      if (first) return first;
    }
  }
  return null;
}

/**
 * Finds the crossings from a time onwards again. A parallel is crossed at the first fix on its far side, seen from
 * the earliest home, or with no home from the first fix.
 */
export async function replayCrossings(
  scope: Scope,
  from: number,
  spans: readonly Span[],
  seen: RegionsSeen,
): Promise<Tables['crossings'][]> {
  const { db } = scope;
  await db.deleteFrom('crossings').where('taken_at', '>=', from).execute();
  const origin = scope.homeOn(-Infinity) ?? (await firstCounted(scope));
  if (!origin) return [];

  const kept = await db.selectFrom('crossings').select('parallel').execute();
  const crossings: Tables['crossings'][] = [];
  for (const [parallel, line] of Object.entries(PARALLELS)) {
    if (kept.some((row) => row.parallel === parallel)) continue;
    const fix = await firstWhere(scope, spans, seen, (lat) => lat > line !== origin.lat > line);
    if (!fix) continue;
    crossings.push({
      parallel,
      fix_id: fix.id,
      taken_at: fix.takenAt,
      local_day: localDay(fix.takenAt, fix.utcOffsetMin),
    });
  }
  await insertRows(db, 'crossings', crossings);
  return crossings;
}
