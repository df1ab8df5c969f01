import type { PlaceLookup } from '@milestones/atlas/atlas';
import { LIMITS } from '@milestones/protocol/limits';
import { sql } from 'kysely';
import type { JudgedFix } from '../fixes/counted';
import { readSpots } from '../fixes/spots';
import { eventId } from '../ids';
import { InputError } from '../input-error';
import type { Ledger, Write } from '../ledger/ledger';
import { setUndoably } from '../ledger/undoable';
import { readScope, reading, type Scope } from '../settings/account-settings';
import { fixOfRow, fromHundredths } from '../storage/fix-rows';
import { typedText } from '../text/typed-text';
import { readStays } from './dismissed-stays';
import { isDismissed } from './judge';
import { ALL_KINDS, KINDS, TOLERANCE, byKind, type Kind } from './kinds';
import { nextGoal } from './next-goal';
import { readPeaks, readPeriodBests } from './period-bests';
import { eventsOfRows, findEventRow } from './read-events';
import type { RecordEvent, Records } from './records';
import { dismissalOf, findStayEdge, stayOf, type Dismissal } from './stay';
import { standingEvents } from './stored-events';

/** The mark holds the stay as it is now, so that no fix arriving in the middle of it can bring part of it back. */
async function dismiss(write: Write, id: string): Promise<Dismissal> {
  const scope = await readScope(write.db);
  const event = await findEventRow(scope, id);
  if (!event) throw new InputError('This record is no longer in your history.');
  const row = await write.db
    .selectFrom('fixes')
    .selectAll()
    .where('id', '=', event.fix_id)
    .executeTakeFirstOrThrow();
  const fix = fixOfRow(row);
  const judged = {
    ...fix,
    takenAt: row.taken_at,
    altitudeM: fromHundredths(row.altitude_cm) ?? NaN,
    thresholds: fix,
  };
  const dismissal = dismissalOf(judged, event.kind, write.stamp(), false);
  // An outdone event has no place for a twin to take, and its stay may hold the record that outdid it.
  if (event.outdone) return { ...dismissal, threshold: TOLERANCE };
  const stay = stayOf(fix.id, event.kind, dismissal, scope.home);
  // What was deleted before does not part the way out from the way back.
  const stays = await readStays(scope);
  const isGone = (other: JudgedFix): boolean =>
    isDismissed(
      stays,
      stay.kind,
      other,
      KINDS[stay.kind].value(other.lat, other.lon, other.altitudeM, scope.home),
    );
  const start = await findStayEdge(scope, stay, 'from', isGone);
  const end = await findStayEdge(scope, stay, 'to', isGone);
  return { ...dismissal, from: start.at, to: end.at };
}

export function createRecords(ledger: Ledger, places: PlaceLookup): Records {
  const { db } = ledger;

  async function current(scope: Scope): Promise<Record<Kind, RecordEvent | null>> {
    const standing = await standingEvents(scope.db);
    const events = await eventsOfRows(
      scope,
      places,
      ALL_KINDS.flatMap((kind) => standing[kind] ?? []),
    );
    return byKind((kind) => events.find((event) => event.kind === kind) ?? null);
  }

  return {
    current: () => reading(db, current),

    get: (id) =>
      reading(db, async (scope) => {
        const row = await findEventRow(scope, id);
        return row ? (await eventsOfRows(scope, places, [row]))[0] : null;
      }),

    async steps(kind) {
      const rows = await db
        .selectFrom('record_events')
        .select(['fix_id', 'taken_at', 'utc_offset_min', 'value'])
        .where('kind', '=', kind)
        .orderBy('taken_at')
        .orderBy('fix_id')
        .execute();
      return rows.map((row) => ({
        eventId: eventId(row.fix_id, kind),
        takenAt: row.taken_at,
        utcOffsetMin: row.utc_offset_min,
        value: row.value,
      }));
    },

    async setNote(id, note) {
      const text = typedText(note, LIMITS.noteLength, 'note');
      await ledger.write((write) => write.setMark('record_events', id, 'note', text));
    },

    remove: (id) =>
      setUndoably(ledger, { entity: 'record_events', id, field: 'dismissal' }, (write) => dismiss(write, id)),

    async bests(range) {
      const bests = await reading(db, (scope) => readPeriodBests(scope, places, ALL_KINDS, range));
      return byKind((kind) => bests.find((best) => best.kind === kind) ?? null);
    },

    best: (kind, range) =>
      reading(db, async (scope) => (await readPeriodBests(scope, places, [kind], range))[0] ?? null),

    peaks: (range) => reading(db, (scope) => readPeaks(scope, range)),

    async months() {
      // Looks once into each month, since dating every span takes ten times as long.
      const { rows } = await sql<{ month: string }>`
        with recursive months (first, next) as (
          select null, unixepoch((min(utc_day) - 1) * 86400, 'unixepoch', 'start of month') / 86400 from spans
          union all
          select next, unixepoch(next * 86400, 'unixepoch', '+1 month') / 86400 from months
          where next <= (select max(utc_day) + 1 from spans)
        )
        select strftime('%Y-%m', first * 86400, 'unixepoch') as month from months
        where exists (
          select 1 from spans
          where utc_day between first - 1 and next and local_day between first and next - 1 and not left_behind
        )
        order by first desc`.execute(db);
      return rows.map(({ month }) => month);
    },

    async next(kind) {
      // Before taking the connection, which other reads would otherwise wait for while the gazetteer opens.
      const wellKnown = await places.wellKnown();
      return reading(db, async (scope) => {
        const record = (await standingEvents(scope.db))[kind];
        if (!record) return null;
        const spotOf = await readSpots(scope.db, places, [record.fix_id]);
        return nextGoal({ ...record, spot: spotOf(record.fix_id) }, scope, wellKnown);
      });
    },
  };
}
