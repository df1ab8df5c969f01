import type { Database } from '../storage/schema';
import { photoRefsOf, type PhotoRef, type PhotoSubject } from './cover';
import { findOriginal } from './originals';
import type { PhotoPorts, Photos } from './photos';
import { sourcePhoto } from './source-photo';

export function createGallery(
  db: Database,
  { photoLibrary, thumbnails }: PhotoPorts,
): Pick<Photos, 'cover' | 'list'> {
  async function photosOf(subject: PhotoSubject): Promise<PhotoRef[]> {
    const refs = await photoRefsOf(db, subject);
    const unstored = refs.some((ref) => ref.eventId === null) ? null : await sourcePhoto(db, subject.fixId);
    return unstored ? [...refs, unstored] : refs;
  }

  const originalUri = async (ref: PhotoRef): Promise<string | null> =>
    (await findOriginal(db, photoLibrary, ref))?.uri ?? null;

  return {
    async cover(subject) {
      for (const ref of await photosOf(subject)) {
        const uri = (await thumbnails.uri(ref.id)) ?? (await originalUri(ref));
        if (uri) return uri;
      }
      return null;
    },
    list: async (subject) =>
      Promise.all(
        (await photosOf(subject)).map(async (ref) => ({
          ref,
          original: await originalUri(ref),
          thumbnail: await thumbnails.uri(ref.id),
        })),
      ),
  };
}
