import type { Json, JsonFormat, Parser, Sink } from '../formats/format';
import { faults } from './faults';
import { splitEntries } from './json-entries';

/** A file whose first entries are all of no known format is not read to its end. */
const MOST_UNKNOWN_ENTRIES = 10_000;

/** Streams JSON, handing each entry to the first format that recognises it. */
export function openJson(formats: readonly JsonFormat[], sink: Sink): Parser {
  const decoder = new TextDecoder();
  const splitter = splitEntries(read);
  let found: JsonFormat | undefined;
  let count = 0;

  function read(value: unknown, list: string | null): void {
    if (++count > MOST_UNKNOWN_ENTRIES && !found) throw faults.unknown();
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return;
    const entry = value as Json;
    const format = formats.find((candidate) => candidate.recognises(entry, list));
    format?.read(entry, sink, count);
    found ??= format;
  }

  return {
    write: (bytes) => splitter.write(decoder.decode(bytes, { stream: true })),
    end(): string {
      if (splitter.isOpen()) throw faults.cutOff();
      if (!found) throw count > 1 ? faults.unknown() : faults.noLocations();
      return found.name;
    },
  };
}
