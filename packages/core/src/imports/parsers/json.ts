import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';
import { InputError } from '../../input-error';
import type { Json, JsonFormat, Parser, Sink } from '../formats/format';
import { IMPORT_LIMITS } from '../limits';
import { faults } from './faults';

/** A file whose first entries are all of no known format is not read to its end. */
const MOST_UNKNOWN_ENTRIES = 10_000;

/** Streams JSON, or JSON Lines, handing each entry to the first format that recognises it. */
export function openJson(formats: readonly JsonFormat[], sink: Sink): Parser {
  const tokenizer = new Tokenizer();
  const parser = new TokenParser({ paths: ['$', '$.*', '$.*.*'], separator: '' });
  let found: JsonFormat | undefined;
  let entries = 0;
  let listed = false;
  let depth = 0;
  let written = 0;
  let tokenAt = 0;
  /** How many values are in memory, and how many were before the latest one at each depth. */
  let held = 0;
  const heldBefore = new Float64Array(IMPORT_LIMITS.nesting + 1);

  tokenizer.onToken = (info): void => {
    const { token } = info;
    tokenAt = info.offset;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    else if (token !== TokenType.COMMA && token !== TokenType.COLON) {
      heldBefore[depth] = held++;
      const opens = token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET;
      if (opens && ++depth > IMPORT_LIMITS.nesting) throw faults.tooDeep();
    }
    parser.write(info);
  };

  parser.onValue = ({ value, parent, stack }): void => {
    if (Array.isArray(parent)) parent.pop();
    else if (stack.length > 0) return;
    held = heldBefore[stack.length];
    listed ||= stack.length > 0;
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return;
    const entry = value as Json;
    const list = stack[1]?.key;
    const format = formats.find((candidate) =>
      candidate.recognises(entry, typeof list === 'string' ? list : undefined),
    );
    format?.read(entry, sink, entries);
    found ??= format;
    if (++entries > MOST_UNKNOWN_ENTRIES && !found) throw faults.unknown();
  };

  return {
    write(bytes): void {
      try {
        tokenizer.write(bytes);
      } catch (error) {
        throw error instanceof InputError
          ? error
          : faults.damaged(`it stops being valid JSON near byte ${tokenAt}`);
      }
      written += bytes.length;
      if (written - tokenAt > IMPORT_LIMITS.valueBytes) throw faults.valueTooLong();
      if (held > IMPORT_LIMITS.entryValues) throw faults.entryTooLarge();
    },
    end(): string {
      if (depth > 0) throw faults.cutOff();
      if (!found) throw listed ? faults.unknown() : faults.noLocations();
      return found.name;
    },
  };
}
