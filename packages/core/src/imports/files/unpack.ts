import type { Gunzip, Inflate } from 'fflate';
import { inChunks, type Chunks } from '../chunks';
import { faults } from '../parsers/faults';

export const isGzip = (head: Uint8Array): boolean => head[0] === 0x1f && head[1] === 0x8b;

/** Unpacks only as far as is read. */
export function unpack(packed: Chunks, decoder: Inflate | Gunzip): Chunks {
  const blocks: Uint8Array[] = [];
  let ended = false;
  decoder.ondata = (block): void => void blocks.push(block);
  return inChunks(async () => {
    while (blocks.length === 0 && !ended) {
      const chunk = await packed();
      ended = chunk === null;
      try {
        decoder.push(chunk ?? new Uint8Array(0), ended);
      } catch {
        throw ended ? faults.cutOff() : faults.damaged('it cannot be unpacked');
      }
    }
    return blocks.shift() ?? null;
  });
}
