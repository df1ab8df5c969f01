import { fixOfRow } from '../storage/fix-rows';
import type { Database } from '../storage/schema';
import type { PhotoRef } from './cover';
import { sourcePhotoId } from './photo-refs';

/**
 * Describes the photo that a fix was read from, whether or not a reference to it is stored: most such fixes set no
 * record, and never get one. Null where the fix has another source, or the user took the photo off it.
 */
export async function sourcePhoto(db: Database, fixId: string): Promise<PhotoRef | null> {
  const row = await db
    .selectFrom('fixes')
    .selectAll()
    .where('id', '=', fixId)
    .where('deleted', '=', 0)
    .executeTakeFirst();
  if (row && row.source !== 'photo') return null;
  const ref = { id: sourcePhotoId(fixId), fixId, eventId: null, addedAt: 0 };
  // A fix that an import is about to add is known to the scan alone.
  if (!row) return { ...ref, takenAt: null, lat: null, lon: null };

  // Undoing an import removes references too, but importing again then gives the fix the later stamp.
  const removal = await db
    .selectFrom('marks')
    .select('id')
    .where((where) => where.and({ entity: 'photo_refs', field: 'photo', id: ref.id }))
    .where('value', 'is', null)
    .where('stamp', '>', row.stamp)
    .executeTakeFirst();
  const { takenAt, lat, lon } = fixOfRow(row);
  return removal ? null : { ...ref, takenAt, lat, lon };
}
