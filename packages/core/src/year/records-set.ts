import { sql } from 'kysely';
import { ALL_KINDS } from '../records/kinds';
import type { EventRow } from '../records/stored-events';
import type { Days } from '../replay/spans';
import type { Database } from '../storage/schema';
import { DAY_MS } from '../time/local-time';

/** A road trip beats one kind hundreds of times, so each kind counts once, by its last and therefore best event. */
export async function recordsSetIn(db: Database, { first, last }: Days): Promise<EventRow[]> {
  const { rows } = await sql<EventRow>`
    select event.* from json_each(${JSON.stringify(ALL_KINDS)}) as kinds
    cross join record_events as event on (event.kind, event.taken_at, event.fix_id) = (
      select kind, taken_at, fix_id from record_events
      where kind = kinds.value and taken_at between ${(first - 1) * DAY_MS} and ${(last + 2) * DAY_MS}
        and local_day between ${first} and ${last}
      order by taken_at desc, fix_id desc limit 1
    ) order by kinds.key`.execute(db);
  return rows;
}
