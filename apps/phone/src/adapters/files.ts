import type { Files, PickedFile } from '@milestones/core/ports/files';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

// A handle lasts for one read: on Android the library lets go of a document's descriptor, which may then be closed.
export function readBytes(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function pickedFile(asset: DocumentPickerAsset, isCopy: boolean): PickedFile {
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: asset.size ?? file.size,
    read: async (offset, length) => readBytes(file, offset, length),
    async close(): Promise<void> {
      if (isCopy && file.exists) file.delete();
    },
  };
}

export function createFiles(): Files {
  // iOS clones a file at no cost, and soon deletes the one that it handed over. Android would copy gigabytes on its
  // main thread, so there the user's own document is read in place.
  const copyToCacheDirectory = Platform.OS === 'ios';
  return {
    async pick(): Promise<PickedFile[]> {
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory });
      return (assets ?? []).map((asset) => pickedFile(asset, copyToCacheDirectory));
    },
  };
}
