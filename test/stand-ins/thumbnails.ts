import type { Thumbnails } from '@milestones/core/ports/thumbnails';
import base64 from 'base64-js';
import { createMemoryShelf, type Shelf } from './shelf';

export const jpegUri = (jpeg: Uint8Array): string => `data:image/jpeg;base64,${base64.fromByteArray(jpeg)}`;

export function createThumbnails(shelf: Shelf = createMemoryShelf()): Thumbnails {
  return {
    list: shelf.names,
    read: shelf.get,
    write: shelf.put,
    remove: shelf.remove,
    async uri(photoRefId) {
      const jpeg = await shelf.get(photoRefId);
      return jpeg && jpegUri(jpeg);
    },
  };
}
