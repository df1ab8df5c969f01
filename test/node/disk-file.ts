import type { ReadableFile } from '@milestones/core/ports/files';
import { closeSync, openSync, readSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';

export async function fileOnDisk(path: string): Promise<ReadableFile> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    size,
    async read(offset, length) {
      const [descriptor, bytes] = [openSync(path, 'r'), new Uint8Array(length)];
      try {
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
      } finally {
        closeSync(descriptor);
      }
    },
  };
}
