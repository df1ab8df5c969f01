import { Gunzip } from 'fflate';
import { InputError } from '../../input-error';
import type { ReadableFile } from '../../ports/files';
import { chunksOf, fileInMemory, type Chunks } from '../chunks';
import { IMPORT_LIMITS } from '../limits';
import type { Pace } from '../pace';
import { faults, NoLocations, UnknownFormat } from '../parsers/faults';
import { isGzip, unpack } from './unpack';
import { eachZipEntry, isZip } from './zip';

/** What became of a file, or of one within it. */
export type Outcome = { name: string; format: string } | { name: string; fault: InputError };

type ReadTracks = (first: Uint8Array, rest: Chunks) => Promise<string>;

/** Even a tiny archive may unpack to this much. */
const FREE_BYTES = 8 * 1024 * 1024;
/** Folders, the shadow files of macOS, and the media that fill a whole Takeout. */
const NEVER_TRACKS = /\/$|(^|\/)\._|\.(jpe?g|png|gif|heic|webp|mp4|mov|pdf|html|mbox)$/i;

/** Among the many files of an archive, these would be missed if they were passed over in silence. */
const SURELY_TRACKS = /\.(gpx|fit|tcx)(\.gz)?$/i;

function startingWith(first: Uint8Array, rest: Chunks): Chunks {
  const waiting = [first];
  return async () => waiting.pop() ?? rest();
}

async function collect(chunks: Chunks, pace: Pace): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  let size = 0;
  for (let chunk = await chunks(); chunk; chunk = await chunks()) {
    if ((size += chunk.length) > IMPORT_LIMITS.innerZipBytes) throw faults.innerArchive();
    parts.push(chunk);
    await pace();
  }
  const bytes = new Uint8Array(size);
  parts.reduce((offset, part) => (bytes.set(part, offset), offset + part.length), 0);
  return bytes;
}

/** Hands `readTracks` the file, or each file packed in it. */
export function readFile(file: ReadableFile, readTracks: ReadTracks, pace: Pace): Promise<Outcome[]> {
  let unpackedBytes = 0;

  /** @param ofFile All that is known so far of the size of the file that the bytes belong to. */
  function allowUnpacking(bytes: number, ofFile = bytes): void {
    unpackedBytes += bytes;
    if (unpackedBytes > FREE_BYTES + file.size * IMPORT_LIMITS.zipExpansion) throw faults.expandsTooFar();
    if (ofFile > IMPORT_LIMITS.fileBytes) throw faults.tooLarge();
  }

  async function readZip(zip: ReadableFile, depth: number): Promise<Outcome[]> {
    const outcomes: Outcome[] = [];
    let hint: Outcome | undefined;
    await eachZipEntry(zip, async (entry) => {
      await pace();
      if (NEVER_TRACKS.test(entry.name)) return;
      const name = `${entry.name.slice(entry.name.lastIndexOf('/') + 1)} in ${file.name}`;
      const open = (): Promise<Chunks> => (allowUnpacking(entry.size), entry.open());
      for (const outcome of await read(name, open, depth + 1)) {
        const fault = 'fault' in outcome ? outcome.fault : null;
        if (!(fault instanceof UnknownFormat)) hint ??= outcome;
        if (!(fault instanceof NoLocations) || SURELY_TRACKS.test(entry.name)) outcomes.push(outcome);
      }
    });
    return outcomes.length > 0 ? outcomes : [hint ?? { name: zip.name, fault: faults.nothingInArchive() }];
  }

  function gunzip(packed: Chunks): Chunks {
    const next = unpack(packed, new Gunzip());
    let size = 0;
    return async () => {
      const chunk = await next();
      if (chunk) allowUnpacking(chunk.length, (size += chunk.length));
      return chunk;
    };
  }

  async function read(name: string, open: () => Chunks | Promise<Chunks>, depth: number): Promise<Outcome[]> {
    try {
      const rest = await open();
      const first = await rest();
      if (!first) throw faults.empty();
      if (depth === 0 && isZip(first)) return await readZip(file, depth);
      if (depth === 0 && file.size > IMPORT_LIMITS.fileBytes) throw faults.tooLarge();
      if (!isZip(first) && !isGzip(first)) return [{ name, format: await readTracks(first, rest) }];
      if (depth >= IMPORT_LIMITS.zipDepth) throw faults.innerArchive();
      const whole = startingWith(first, rest);
      if (isGzip(first)) return await read(name, () => gunzip(whole), depth + 1);
      return await readZip(fileInMemory(name, await collect(whole, pace)), depth);
    } catch (error) {
      if (error instanceof InputError) return [{ name, fault: error }];
      throw error;
    }
  }

  return read(file.name, () => chunksOf(file), 0);
}
