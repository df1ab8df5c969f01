import { sql } from 'kysely';
import type { Database } from '../storage/schema';

/** The ids of the events that the user gave a note or a photo, and has not deleted. */
export async function readAnnotated(db: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from marks where entity = 'record_events' and field = 'note' and value is not null
    union
    select value ->> 'eventId' from marks indexed by marks_by_photo_event
    where entity = 'photo_refs' and field = 'photo' and value ->> 'eventId' > ''
    except
    select id from marks where entity = 'record_events' and field = 'dismissal' and value is not null`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}
