import type { PlaceLookup } from '@milestones/atlas/atlas';
import { byTime, scanCounted, type CountedFix } from '../fixes/counted';
import { readSpots } from '../fixes/spots';
import { eventId } from '../ids';
import { daysOf, readSpanBests, type SpanBest } from '../replay/spans';
import type { Scope } from '../settings/account-settings';
import { dateOfDay } from '../time/local-time';
import type { DateRange } from '../time/period';
import { readStays } from './dismissed-stays';
import { isDismissed, type Valued } from './judge';
import { ALL_KINDS, KINDS, TOLERANCE, byKind, type Kind } from './kinds';
import { findEventRow } from './read-events';
import type { PeriodBest, Records } from './records';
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
    for await (const page of scanCounted(scope, span.firstAt, span.lastAt)) {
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

export async function readPeriodBests(
  scope: Scope,
  places: PlaceLookup,
  range: DateRange,
): Promise<Record<Kind, PeriodBest | null>> {
  const [stays, standing] = [await readStays(scope), await standingEvents(scope.db)];
  const bests = byKind((): PeriodBest | null => null);
  for (const kind of ALL_KINDS) {
    const best = await bestIn(scope, kind, await readSpanBests(scope.db, kind, daysOf(range)), stays);
    if (!best) continue;
    const id = eventId(best.fix.id, kind);
    bests[kind] = {
      kind,
      value: best.value,
      spot: (await readSpots(scope.db, places, [best.fix.id]))(best.fix.id),
      eventId: (await findEventRow(scope, id)) ? id : null,
      beyondRecord: best.value > (standing[kind]?.value ?? Infinity) + TOLERANCE,
    };
  }
  return bests;
}

export async function readPeaks(scope: Scope, range: DateRange): ReturnType<Records['peaks']> {
  const stays = (await readStays(scope)).filter(({ kind }) => kind === 'highest');
  const peaks = new Map<number, number>();
  for (const span of await readSpanBests(scope.db, 'highest', daysOf(range))) {
    const peak = stays.some((stay) => mayDismissWithin(stay, span))
      ? ((await bestIn(scope, 'highest', [span], stays))?.value ?? -Infinity)
      : span.best;
    if (peak > (peaks.get(span.localDay) ?? -Infinity)) peaks.set(span.localDay, peak);
  }
  return [...peaks]
    .sort((a, b) => a[0] - b[0])
    .map(([day, altitudeM]) => ({ date: dateOfDay(day), altitudeM }));
}
