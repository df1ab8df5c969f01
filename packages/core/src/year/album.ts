import { coverPhotoId, type PhotoRef, type PhotoSubject } from '../photos/cover';
import type { Photos, ShownPhoto } from '../photos/photos';
import type { RecordEvent } from '../records/records';
import type { Database } from '../storage/schema';

export interface AlbumPhoto extends ShownPhoto {
  subject: PhotoSubject;
}

interface AlbumOptions {
  most: number;
  allows?: (ref: PhotoRef) => boolean;
}

/** The records that have a photo, and then the other fixes: each fix once. */
export async function albumSubjects(
  db: Database,
  records: readonly RecordEvent[],
  others: readonly { fixId: string }[],
): Promise<PhotoSubject[]> {
  const subjects = new Map<string, PhotoSubject>();
  for (const { id, spot } of records) {
    const subject = { fixId: spot.fixId, eventId: id };
    if (spot.source === 'photo' || (await coverPhotoId(db, subject))) subjects.set(spot.fixId, subject);
  }
  for (const { fixId } of others) if (!subjects.has(fixId)) subjects.set(fixId, { fixId });
  return [...subjects.values()];
}

/** One photo for each of the first subjects that have one on this device, oldest first. */
export async function readAlbum(
  photos: Pick<Photos, 'list'>,
  subjects: readonly PhotoSubject[],
  { most, allows = () => true }: AlbumOptions,
): Promise<AlbumPhoto[]> {
  async function photoOf(subject: PhotoSubject): Promise<AlbumPhoto[]> {
    const shown = await photos.list(subject);
    const photo = shown.find(({ ref, thumbnail, original }) => (thumbnail ?? original) && allows(ref));
    return photo ? [{ ...photo, subject }] : [];
  }
  const waiting = [...subjects];
  const album: AlbumPhoto[] = [];
  while (album.length < most && waiting.length > 0)
    album.push(...(await Promise.all(waiting.splice(0, most - album.length).map(photoOf))).flat());
  return album.sort((a, b) => (a.ref.takenAt ?? 0) - (b.ref.takenAt ?? 0));
}
