import { scanCounted, type CountedFix } from '../fixes/counted';
import { readSpans, reachOf } from '../replay/spans';
import type { Scope } from '../settings/account-settings';
import { DAY_MS } from '../time/local-time';
import { isDismissed } from './judge';
import { ALL_KINDS, KINDS, byKind, type Kind } from './kinds';
import type { Stay } from './stay';

/**
 * For each kind, the stored fixes that could hold a record whatever is added around them, in order. A fix can only
 * beat a record that every earlier fix has left standing, so `judge` over these and some new fixes gives the same
 * events as over all of them. `without` names fixes that are about to be measured anew.
 */
export async function readContenders(
  scope: Scope,
  stays: readonly Stay[],
  without: ReadonlySet<string>,
): Promise<Record<Kind, CountedFix[]>> {
  const contenders = byKind((): CountedFix[] => []);
  const reached = byKind(() => -Infinity);
  let scannedDay = NaN;
  for (const span of await readSpans(scope.db)) {
    const contends = (kind: Kind): boolean => reachOf(span, kind) > reached[kind];
    if (span.utcDay === scannedDay || !ALL_KINDS.some(contends)) continue;
    scannedDay = span.utcDay;
    for await (const page of scanCounted(scope, span.firstAt, (span.utcDay + 1) * DAY_MS - 1)) {
      for (const kind of ALL_KINDS) {
        for (const fix of page) {
          const value = KINDS[kind].value(fix.lat, fix.lon, fix.altitudeM, scope.home);
          const reach = value - KINDS[kind].threshold(fix.thresholds);
          if (!(reach > reached[kind]) || without.has(fix.id) || isDismissed(stays, kind, fix, value))
            continue;
          reached[kind] = reach;
          contenders[kind].push(fix);
        }
      }
    }
  }
  return contenders;
}
