import { sql } from 'kysely';
import { FOREVER } from '../fixes/counted';
import type { Database, Tables } from '../storage/schema';
import { ALL_KINDS, byKind, type Kind } from './kinds';

export type EventRow = Tables['record_events'];

/** Each kind's record as it stood just before a time: by default, as it stands. */
export async function standingEvents(
  db: Database,
  before = FOREVER,
): Promise<Record<Kind, EventRow | undefined>> {
  const { rows } = await sql<EventRow>`
    select event.* from json_each(${JSON.stringify(ALL_KINDS)}) as kinds
    cross join record_events as event on (event.kind, event.taken_at, event.fix_id) = (
      select kind, taken_at, fix_id from record_events
      where kind = kinds.value and taken_at < ${before}
      order by taken_at desc, fix_id desc limit 1
    )`.execute(db);
  return byKind((kind) => rows.find((row) => row.kind === kind));
}
