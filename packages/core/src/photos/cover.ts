import type { MarkValue } from '@milestones/protocol/marks';
import { sql } from 'kysely';
import type { Database } from '../storage/schema';

export type PhotoRef = MarkValue<'photo_refs', 'photo'> & { id: string };

/** A visit or a trip's stop has only a fix. A record has its event too. */
export interface PhotoSubject {
  fixId: string;
  eventId?: string | null;
}

/**
 * A record shows the photos attached to it, then the one that its fix was read from. A bare fix shows that one
 * first, then those attached to any of its records.
 */
export async function photoRefsOf(
  db: Database,
  { fixId, eventId = null }: PhotoSubject,
): Promise<PhotoRef[]> {
  const { rows } = await sql<{ id: string; value: string }>`
    select id, value from marks
    where entity = 'photo_refs' and field = 'photo' and value ->> 'fixId' = ${fixId}`.execute(db);
  const rank = (ref: PhotoRef): number => (ref.eventId === eventId ? 0 : 1);
  return rows
    .map(({ id, value }): PhotoRef => ({ ...(JSON.parse(value) as Omit<PhotoRef, 'id'>), id }))
    .filter((ref) => eventId === null || ref.eventId === null || ref.eventId === eventId)
    .sort((a, b) => rank(a) - rank(b) || a.addedAt - b.addedAt || (a.id < b.id ? -1 : 1));
}

/** The reference whose thumbnail stands for a record or a visit. */
export async function coverPhotoId(db: Database, subject: PhotoSubject): Promise<string | null> {
  const [cover] = await photoRefsOf(db, subject);
  return cover?.id ?? null;
}
