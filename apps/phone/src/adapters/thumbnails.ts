import type { Thumbnails } from '@milestones/core/ports/thumbnails';
import { Directory, File, Paths } from 'expo-file-system';

const ENDING = '.jpg';

export function createThumbnails(): Thumbnails {
  const folder = new Directory(Paths.document, 'thumbnails');
  const fileOf = (photoRefId: string): File => new File(folder, photoRefId + ENDING);
  // Sync asks after every fix, and listing holds up the screen while it makes a native object for each file.
  let listed: string[] | null = null;

  function existing(photoRefId: string): File | null {
    const file = fileOf(photoRefId);
    return file.exists ? file : null;
  }

  return {
    async list() {
      listed ??= (folder.exists ? folder.list() : []).map(({ name }) => name.slice(0, -ENDING.length));
      return [...listed];
    },
    read: async (photoRefId) => existing(photoRefId)?.bytes() ?? null,
    async write(photoRefId, jpeg) {
      listed = null;
      folder.create({ idempotent: true });
      // A kill or a full disk leaves half a file under this name only, which no reference keeps from being swept.
      const unfinished = fileOf('unfinished');
      unfinished.write(jpeg);
      unfinished.moveSync(fileOf(photoRefId), { overwrite: true });
    },
    async remove(photoRefId) {
      listed = null;
      existing(photoRefId)?.delete();
    },
    uri: async (photoRefId) => existing(photoRefId)?.uri ?? null,
  };
}
