import type { PhotoRef, PhotoSubject } from '../photos/cover';
import type { Photos, ShownPhoto } from '../photos/photos';

export interface AlbumPhoto extends ShownPhoto {
  subject: PhotoSubject;
}

interface AlbumOptions {
  most: number;
  allows?: (ref: PhotoRef) => boolean;
}

/** One photo for each of the first fixes that have one on this device, oldest first. */
export async function readAlbum(
  photos: Pick<Photos, 'list'>,
  subjects: readonly PhotoSubject[],
  { most, allows = () => true }: AlbumOptions,
): Promise<AlbumPhoto[]> {
  const album = new Map<string, AlbumPhoto>();
  for (const { fixId, eventId } of subjects) {
    if (album.size === most) break;
    if (album.has(fixId)) continue;
    const subject = { fixId, eventId };
    const photo = (await photos.list(subject)).find(
      ({ ref, thumbnail, original }) => (thumbnail ?? original) && allows(ref),
    );
    if (photo) album.set(fixId, { ...photo, subject });
  }
  return [...album.values()].sort((a, b) => (a.ref.takenAt ?? 0) - (b.ref.takenAt ?? 0));
}
