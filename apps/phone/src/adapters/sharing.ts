import type { Sharing } from '@milestones/core/ports/sharing';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function createSharing(): Sharing {
  const folder = new Directory(Paths.cache, 'shared');

  // On Android the receiving app may still be reading when the sheet closes, so a file stays until the next share,
  // start or wipe.
  function clear(): void {
    if (folder.exists) folder.delete();
  }
  clear();

  return {
    clear,
    async share({ name, mimeType }, produce) {
      clear();
      folder.create();
      const file = new File(folder, name);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      try {
        await produce(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
      } catch (error) {
        clear();
        throw error;
      }
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
  };
}
