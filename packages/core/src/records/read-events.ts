import type { PlaceLookup } from '@milestones/atlas/atlas';
import { sql } from 'kysely';
import { isPresent } from '../fixes/counted';
import { readSpots } from '../fixes/spots';
import { eventId, parseEventId } from '../ids';
import type { Scope } from '../settings/account-settings';
import { fixOfRow, fromHundredths, type FixRow } from '../storage/fix-rows';
import { readMarks } from '../storage/marks';
import { localDay } from '../time/local-time';
import { readAnnotated } from './annotated';
import { KINDS, type Kind } from './kinds';
import type { RecordEvent } from './records';
import { standingEvents, type EventRow } from './stored-events';

export type ShownEvent = EventRow & { outdone?: boolean };

/** Events that set no record any more, but stay for the note or photo that the user gave them. */
export async function readOutdone({ db, home }: Scope): Promise<ShownEvent[]> {
  const annotated = (await readAnnotated(db)).flatMap((id) => parseEventId(id) ?? []);
  if (annotated.length === 0) return [];
  const { rows } = await sql<FixRow & { kind: Kind }>`
    select fixes.*, event.value ->> 'kind' as kind
    from json_each(${JSON.stringify(annotated)}) as event
    cross join fixes on fixes.id = event.value ->> 'fixId'
    where ${isPresent} and verdict is not 'never' and not exists (
      select 1 from record_events
      where kind = event.value ->> 'kind' and taken_at = fixes.taken_at and fix_id = fixes.id
    )`.execute(db);
  return rows.map((row) => {
    const { lat, lon, altitudeM } = fixOfRow(row);
    // Even one whose altitude or home has been taken away has to be shown, as there is no other way to its note.
    const value =
      KINDS[row.kind].value(lat, lon, fromHundredths(row.altitude_cm) ?? altitudeM ?? 0, home) || 0;
    return {
      kind: row.kind,
      taken_at: row.taken_at,
      fix_id: row.id,
      local_day: localDay(row.taken_at, row.utc_offset_min),
      utc_offset_min: row.utc_offset_min,
      value,
      outdone: true,
    };
  });
}

export async function eventsOfRows(
  { db }: Scope,
  places: PlaceLookup,
  rows: readonly ShownEvent[],
): Promise<RecordEvent[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => eventId(row.fix_id, row.kind));
  const spotOf = await readSpots(
    db,
    places,
    rows.map((row) => row.fix_id),
  );
  const notes = await readMarks(db, 'record_events', 'note', ids);
  const standing = await standingEvents(db);
  return rows.map(({ kind, value, fix_id: fixId, outdone }, at) => ({
    id: ids[at],
    kind,
    value,
    standing: outdone ? 'outdone' : standing[kind]?.fix_id === fixId ? 'current' : 'past',
    note: notes.get(ids[at]) ?? null,
    spot: spotOf(fixId),
  }));
}

export async function findEventRow(scope: Scope, id: string): Promise<ShownEvent | undefined> {
  const event = parseEventId(id);
  if (!event) return undefined;
  const stored = await scope.db
    .selectFrom('record_events')
    .selectAll()
    .where('kind', '=', event.kind)
    .where('taken_at', '=', scope.db.selectFrom('fixes').select('taken_at').where('id', '=', event.fixId))
    .where('fix_id', '=', event.fixId)
    .executeTakeFirst();
  return (
    stored ?? (await readOutdone(scope)).find((row) => row.kind === event.kind && row.fix_id === event.fixId)
  );
}
