/**
 * Reads a zip by its directory. fflate's streaming reader cannot skip a file, and finds the end of one that was
 * written without its size (as Takeout's are) by a signature that gigabytes of packed data also hold by chance.
 */
import { Inflate, ZipPassThrough } from 'fflate';
import type { ReadableFile } from '../../ports/files';
import { chunksOf, type Chunks } from '../chunks';
import { IMPORT_LIMITS } from '../limits';
import { faults } from '../parsers/faults';
import { unpack } from './unpack';

export interface ZipEntry {
  name: string;
  /** Unpacked, as the directory states it. The chunks are held to that. */
  size: number;
  open(): Promise<Chunks>;
}

const ENTRY = 0x02014b50;
const END = 0x06054b50;
const END_64_LOCATOR = 0x07064b50;
const LONGEST_END = 20 + 22 + 0xffff;
const LONGEST_DIRECTORY = 400 * IMPORT_LIMITS.zipEntries;
const IN_EXTRA_FIELD = 0xffffffff;
const [STORED, DEFLATED] = [0, 8];

export const isZip = (head: Uint8Array): boolean => head[0] === 0x50 && head[1] === 0x4b && head[2] < 9;

const u16 = (bytes: Uint8Array, at: number): number => bytes[at] + bytes[at + 1] * 2 ** 8;
const u32 = (bytes: Uint8Array, at: number): number => u16(bytes, at) + u16(bytes, at + 2) * 2 ** 16;
const u64 = (bytes: Uint8Array, at: number): number => u32(bytes, at) + u32(bytes, at + 4) * 2 ** 32;

const damaged = (): Error => faults.damaged('its contents are not what was packed');

function readWithin(file: ReadableFile, offset: number, length: number): Promise<Uint8Array> {
  if (!(offset + length <= file.size)) throw damaged();
  return file.read(offset, length);
}

async function readDirectory(file: ReadableFile): Promise<Uint8Array> {
  const tail = await file.read(Math.max(0, file.size - LONGEST_END), Math.min(file.size, LONGEST_END));
  let at = tail.length - 22;
  while (at >= 0 && u32(tail, at) !== END) at--;
  if (at < 0) throw faults.cutOff();
  let [count, length, offset] = [u16(tail, at + 10), u32(tail, at + 12), u32(tail, at + 16)];
  if (u32(tail, at - 20) === END_64_LOCATOR) {
    const end = await readWithin(file, u64(tail, at - 12), 56);
    [count, length, offset] = [u64(end, 32), u64(end, 40), u64(end, 48)];
  }
  if (count > IMPORT_LIMITS.zipEntries || length > LONGEST_DIRECTORY) throw faults.tooManyEntries();
  return readWithin(file, offset, length);
}

/** The size, the packed size and the offset. Those that outgrow 32 bits stand in the first kind of extra field. */
function extentOf(record: Uint8Array): number[] {
  let at = 46 + u16(record, 28);
  while (at < record.length && u16(record, at) !== 1) at += 4 + u16(record, at + 2);
  at -= 4;
  return [24, 20, 42].map((field) =>
    u32(record, field) === IN_EXTRA_FIELD ? u64(record, (at += 8)) : u32(record, field),
  );
}

function checked(chunks: Chunks, size: number, crc: number): Chunks {
  const sum = new ZipPassThrough('');
  sum.ondata = (): void => undefined;
  return async () => {
    const chunk = await chunks();
    sum.push(chunk ?? new Uint8Array(0), !chunk);
    if (sum.size > size || (!chunk && sum.crc >>> 0 !== crc)) throw damaged();
    return chunk;
  };
}

function entryOf(file: ReadableFile, record: Uint8Array): ZipEntry {
  const [size, packedSize, offset] = extentOf(record);
  const method = u16(record, 10);
  return {
    name: new TextDecoder().decode(record.subarray(46, 46 + u16(record, 28))),
    size,
    async open(): Promise<Chunks> {
      if (u16(record, 8) & 1) throw faults.locked();
      if (method !== STORED && method !== DEFLATED) throw faults.oddlyPacked();
      const header = await readWithin(file, offset, 30);
      const start = offset + 30 + u16(header, 26) + u16(header, 28);
      const packed = chunksOf(file, start, start + packedSize);
      return checked(method === STORED ? packed : unpack(packed, new Inflate()), size, u32(record, 16));
    },
  };
}

export async function eachZipEntry(
  file: ReadableFile,
  take: (entry: ZipEntry) => Promise<void>,
): Promise<void> {
  const directory = await readDirectory(file);
  for (let at = 0; at < directory.length;) {
    const end = at + 46 + u16(directory, at + 28) + u16(directory, at + 30);
    if (u32(directory, at) !== ENTRY || !(end <= directory.length)) throw damaged();
    await take(entryOf(file, directory.subarray(at, end)));
    at = end + u16(directory, at + 32);
  }
}
