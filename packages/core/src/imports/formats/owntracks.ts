import { lineSplitter } from '../chunks';
import { IMPORT_LIMITS } from '../limits';
import { faults } from '../parsers/faults';
import { readObject } from '../values/columns';
import type { Parser, Sink, TextFormat } from './format';

/** False where the line's message is not whole. */
function readLine(line: string, sink: Sink): boolean {
  if (line.trim() === '') return true;
  let message: { _type?: unknown } | null;
  try {
    message = JSON.parse(line.slice(Math.max(0, line.indexOf('{')))) as typeof message;
  } catch {
    return false;
  }
  if (message?._type === 'location') {
    const { reading, device } = readObject(message);
    sink.add(reading, device);
  }
  return true;
}

/** The Recorder's log. A line starts with when its message arrived; the message says when it was measured. */
export const ownTracks: TextFormat = (head, sink): Parser | null => {
  if (!/^\d{4}-[\d-]+T[\d:]+Z[ \t]+\S+[ \t]+\{.*"_type"/m.test(head)) return null;
  const lines = lineSplitter();
  return {
    write(bytes): void {
      for (const line of lines.write(bytes)) {
        if (!readLine(line, sink)) sink.add({ lat: NaN, lon: NaN, time: null });
      }
      if (lines.rest().length > IMPORT_LIMITS.lineBytes) throw faults.lineTooLong();
    },
    end(): string {
      if (!readLine(lines.rest(), sink)) throw faults.cutOff();
      return 'OwnTracks';
    },
  };
};
