import type { PlaceLookup } from '@milestones/atlas/atlas';
import { byTime, scanCounted, type CountedFix } from '../fixes/counted';
import { readSpots } from '../fixes/spots';
import { eventId } from '../ids';
import { bestOf, daysOf, readSpanBests, readTravelledSpans, type SpanBest } from '../replay/spans';
import type { Scope } from '../settings/account-settings';
import { anyOf, ROWS_AT_ONCE } from '../storage/bulk';
import type { DateRange } from '../time/period';
import { readStays } from './dismissed-stays';
import { isDismissed, type Valued } from './judge';
import { KINDS, TOLERANCE, type Kind } from './kinds';
import { readOutdone } from './read-events';
import type { Peak, PeriodBest } from './records';
import { mayDismissWithin, type Stay } from './stay';
import { standingEvents } from './stored-events';

/** Reads the most promising span first, and another only where a dismissal took that one's best away. */
async function bestIn(
  scope: Scope,
  kind: Kind,
  spans: SpanBest[],
  stays: Stay[],
): Promise<Valued<CountedFix> | null> {
  let best = null as Valued<CountedFix> | null;
  for (const span of spans.sort((a, b) => b.best - a.best)) {
    if (best && span.best < best.value) break;
    if (span.best === best?.value && span.firstAt > best.fix.takenAt) continue;
    for await (const page of scanCounted(scope, span.firstAt, span.lastAt, ROWS_AT_ONCE)) {
      for (const fix of page) {
        const value = KINDS[kind].value(fix.lat, fix.lon, fix.altitudeM, scope.home);
        // As with records, the earlier of two equals wins.
        const wins = value === best?.value ? byTime(fix, best.fix) < 0 : value > (best?.value ?? -Infinity);
        if (wins && fix.track === span.track && !isDismissed(stays, kind, fix, value)) best = { fix, value };
      }
    }
  }
  return best;
}

/** Leaves out a kind that has no value in the range. */
export async function readPeriodBests(
  scope: Scope,
  places: PlaceLookup,
  kinds: readonly Kind[],
  range: DateRange,
): Promise<PeriodBest[]> {
  const { db } = scope;
  const [stays, spans] = [await readStays(scope), await readTravelledSpans(db, daysOf(range))];
  const found: (Valued<CountedFix> & { kind: Kind })[] = [];
  for (const kind of kinds) {
    const valued = spans
      .map((span): SpanBest => {
        const { localDay, track, firstAt, lastAt } = span;
        return { localDay, track, firstAt, lastAt, best: bestOf(span, kind) };
      })
      .filter(({ best }) => best > -Infinity);
    const best = await bestIn(scope, kind, valued, stays);
    if (best) found.push({ ...best, kind });
  }

  const stored = await db
    .selectFrom('record_events')
    .select(['kind', 'fix_id'])
    .where('kind', 'in', anyOf(kinds))
    .where('taken_at', 'in', anyOf(found.map(({ fix }) => fix.takenAt)))
    .execute();
  const events = [...stored, ...(await readOutdone(scope))];
  const standing = await standingEvents(db);
  const fixIds = found.map(({ fix }) => fix.id);
  const spotOf = await readSpots(db, places, fixIds);
  return found.map(({ kind, value, fix: { id } }) => ({
    kind,
    value,
    spot: spotOf(id),
    eventId: events.some((row) => row.kind === kind && row.fix_id === id) ? eventId(id, kind) : null,
    isRecord: standing[kind]?.fix_id === id,
    beyondRecord: value > (standing[kind]?.value ?? Infinity) + TOLERANCE,
  }));
}

export async function readPeaks(scope: Scope, range: DateRange): Promise<Peak[]> {
  const stays = (await readStays(scope)).filter(({ kind }) => kind === 'highest');
  const peaks = new Map<number, number>();
  for (const span of await readSpanBests(scope.db, 'highest', daysOf(range))) {
    const peak = stays.some((stay) => mayDismissWithin(stay, span))
      ? ((await bestIn(scope, 'highest', [span], stays))?.value ?? -Infinity)
      : span.best;
    if (peak > (peaks.get(span.localDay) ?? -Infinity)) peaks.set(span.localDay, peak);
  }
  return [...peaks].sort((a, b) => a[0] - b[0]).map(([day, altitudeM]) => ({ day, altitudeM }));
}
