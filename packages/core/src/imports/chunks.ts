import type { ReadableFile } from '../ports/files';

const READ_BYTES = 256 * 1024;
/** Little enough for a phone to parse between two frames. */
const CHUNK_BYTES = 16 * 1024;

/** Gives the next bytes, and null after the last. */
export type Chunks = () => Promise<Uint8Array | null>;

/** Cuts blocks of any size into small chunks, none of them empty. */
export function inChunks(nextBlock: Chunks): Chunks {
  let rest: Uint8Array | null = new Uint8Array(0);
  return async () => {
    while (rest?.length === 0) rest = await nextBlock();
    if (!rest) return null;
    const chunk = rest.subarray(0, CHUNK_BYTES);
    rest = rest.subarray(CHUNK_BYTES);
    return chunk;
  };
}

export function chunksOf(file: ReadableFile, start = 0, end = file.size): Chunks {
  let offset = start;
  return inChunks(async () => {
    if (offset >= end) return null;
    // The first read is short, since it often shows that the rest is of no use.
    const block = await file.read(
      offset,
      Math.min(offset === start ? CHUNK_BYTES : READ_BYTES, end - offset),
    );
    offset += block.length;
    return block.length > 0 ? block : null;
  });
}

export async function eachChunk(
  file: ReadableFile,
  take: (bytes: Uint8Array) => void | Promise<void>,
): Promise<void> {
  const next = chunksOf(file);
  for (let chunk = await next(); chunk; chunk = await next()) await take(chunk);
}

export const fileInMemory = (name: string, bytes: Uint8Array): ReadableFile => ({
  name,
  size: bytes.length,
  read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
});

export interface LineSplitter {
  /** Gives the lines that these bytes complete. Some may be blank. */
  write(bytes: Uint8Array): string[];
  /** The unfinished line, which after the last bytes is the last line. */
  rest(): string;
}

export function lineSplitter(): LineSplitter {
  const decoder = new TextDecoder();
  let rest = '';
  return {
    write(bytes): string[] {
      const lines = decoder.decode(bytes, { stream: true }).split(/\r\n?|\n/);
      lines[0] = rest + lines[0];
      rest = lines.pop() ?? '';
      return lines;
    },
    rest: () => rest,
  };
}
