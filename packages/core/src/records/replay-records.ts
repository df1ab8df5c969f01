import { FOREVER, scanCounted } from '../fixes/counted';
import { eventId } from '../ids';
import type { News } from '../ledger/ledger';
import { endOfDay } from '../replay/pages';
import { reachOf, type Span } from '../replay/spans';
import type { Stretch } from '../replay/stale';
import type { Scope } from '../settings/account-settings';
import { ROWS_AT_ONCE, inChunks } from '../storage/bulk';
import type { Database } from '../storage/schema';
import { localDay } from '../time/local-time';
import { judge } from './judge';
import { ALL_KINDS, TOLERANCE, type Kind } from './kinds';
import type { Stay } from './stay';
import { standingEvents, type EventRow } from './stored-events';

/** One kind's events from the start of a change, up to where they meet the stored ones again. */
interface Run {
  kind: Kind;
  best: number;
  events: EventRow[];
  until: number;
}

const mayBeat = (span: Span, { kind, best }: Run): boolean =>
  reachOf(span, kind) > -Infinity && reachOf(span, kind) >= best - TOLERANCE;

async function rerun(
  scope: Scope,
  runs: Run[],
  change: Stretch,
  spans: Span[],
  stays: Stay[],
): Promise<void> {
  let active = runs;
  let judgedTo = change.from - 1;
  for (const span of spans) {
    if (span.lastAt <= judgedTo || !active.some((run) => mayBeat(span, run))) continue;
    const from = Math.max(span.firstAt, judgedTo + 1);
    if (from > change.to) {
      // Past the change, a kind whose record is back to the stored one can only repeat what is stored.
      const stored = await standingEvents(scope.db, from);
      for (const run of active) if (run.best === (stored[run.kind]?.value ?? -Infinity)) run.until = from;
      active = active.filter((run) => run.until === FOREVER);
      if (active.length === 0) return;
    }
    judgedTo = endOfDay(from);
    for await (const page of scanCounted(scope, from, judgedTo, ROWS_AT_ONCE)) {
      for (const run of active) {
        for (const { fix, value } of judge(run.kind, page, { home: scope.home, stays }, run.best)) {
          run.best = value;
          run.events.push({
            kind: run.kind,
            taken_at: fix.takenAt,
            fix_id: fix.id,
            local_day: localDay(fix.takenAt, fix.utcOffsetMin),
            utc_offset_min: fix.utcOffsetMin,
            value,
          });
        }
      }
    }
  }
}

async function store(db: Database, { kind, events, until }: Run, from: number): Promise<void> {
  await db
    .deleteFrom('record_events')
    .where('kind', '=', kind)
    .where('taken_at', '>=', from)
    .where('taken_at', '<', until)
    .execute();
  // Bound one by one, since a value must come back to the last bit.
  for (const chunk of inChunks(events, 200)) await db.insertInto('record_events').values(chunk).execute();
}

/** Replays the records from a change onwards. `spans` start no later than the day of the change. */
export async function replayRecords(
  scope: Scope,
  change: Stretch,
  spans: Span[],
  stays: Stay[],
): Promise<{ events: EventRow[]; news: News['records'] }> {
  const { db } = scope;
  const standing = await standingEvents(db);
  const isLatest = ALL_KINDS.every((kind) => (standing[kind]?.taken_at ?? -Infinity) < change.from);
  const before = isLatest ? standing : await standingEvents(db, change.from);
  const runs = ALL_KINDS.map((kind): Run => ({
    kind,
    best: before[kind]?.value ?? -Infinity,
    events: [],
    until: FOREVER,
  }));
  await rerun(scope, runs, change, spans, stays);

  const news: News['records'] = [];
  for (const run of runs) {
    const { kind, events } = run;
    const old = standing[kind];
    if (events.length > 0 || (old && old.taken_at >= change.from)) await store(db, run, change.from);
    if (events.length > 0 && run.best > (old?.value ?? -Infinity)) {
      const first = events.length === 1 && !before[kind] && !old;
      news.push({ kind, eventId: eventId(events[events.length - 1].fix_id, kind), first });
    }
  }
  return { events: runs.flatMap((run) => run.events), news };
}
