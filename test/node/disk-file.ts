import type { ReadableFile } from '@milestones/core/ports/files';
import { open, stat } from 'node:fs/promises';
import { basename } from 'node:path';

export async function fileOnDisk(path: string): Promise<ReadableFile> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    size,
    async read(offset, length) {
      const handle = await open(path);
      try {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
  };
}
