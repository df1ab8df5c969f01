import { ProblemError } from '@milestones/protocol/api/problem';
import type { Mark } from '@milestones/protocol/marks';
import { sql } from 'kysely';
import type { Database } from './database/tables';

/** Needs a live photo reference and locks it, so that no thumbnail slips in behind a removal or a wipe. */
export async function storeThumbnail(
  db: Database,
  userId: number,
  id: string,
  jpeg: Uint8Array,
): Promise<void> {
  const { numAffectedRows } = await sql`
    INSERT INTO thumbnails (user_id, id, jpeg)
    SELECT user_id, id, ${jpeg}::bytea FROM photo_refs
    WHERE user_id = ${userId} AND id = ${id} AND photo IS NOT NULL FOR SHARE
    ON CONFLICT (user_id, id) DO UPDATE SET jpeg = excluded.jpeg, updated_at = now()`.execute(db);
  if (!numAffectedRows) {
    throw new ProblemError({
      code: 'not_found',
      message: 'There is no such photo reference. Push it first.',
    });
  }
}

export async function readThumbnail(db: Database, userId: number, id: string): Promise<Uint8Array> {
  const thumbnail = await db
    .selectFrom('thumbnails')
    .select('jpeg')
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!thumbnail) throw new ProblemError({ code: 'not_found', message: 'There is no such thumbnail.' });
  return thumbnail.jpeg;
}

/** Call it after merging the marks: a tombstone that lost to a later stamp removes nothing. */
export async function dropRemovedThumbnails(db: Database, userId: number, marks: Mark[]): Promise<void> {
  const ids = marks.filter(({ field, value }) => field === 'photo' && value === null).map(({ id }) => id);
  if (ids.length === 0) return;
  await sql`
    DELETE FROM thumbnails WHERE (user_id, id) IN (
      SELECT user_id, id FROM photo_refs WHERE user_id = ${userId} AND id = ANY(${ids}) AND photo IS NULL
    )`.execute(db);
}
