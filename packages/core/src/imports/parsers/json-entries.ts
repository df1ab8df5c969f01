import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';
import { InputError } from '../../input-error';
import { IMPORT_LIMITS } from '../limits';
import { faults } from './faults';

/**
 * An entry is an item of a list at the top of the file, or what is left of the top value without those.
 * @param list The key of its list: empty where the list has none, and null for the top value.
 */
type TakeEntry = (value: unknown, list: string | null) => void;

interface TextStream {
  write(text: string): void;
  /** Some object or list has yet to be closed. */
  isOpen: () => boolean;
}

/** From the end of one entry to the first key of the next. */
const SEAM = /^\}\s*,\s*\{\s*"\w*"/;
const SEAMS_TRIED = 3;

/** The streaming parser, held to the limits. */
function openStream(take: TakeEntry): TextStream {
  const tokenizer = new Tokenizer();
  const parser = new TokenParser({ paths: ['$', '$.*', '$.*.*'], separator: '' });
  let depth = 0;
  let sinceToken = 0;
  /** How many values are in memory, and how many were before the latest one at each depth. */
  let held = 0;
  const heldBefore = new Float64Array(IMPORT_LIMITS.nesting + 1);

  tokenizer.onToken = (info): void => {
    const { token } = info;
    sinceToken = 0;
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
    take(value, stack.length > 0 ? String(stack[1]?.key ?? '') : null);
  };

  return {
    write(text): void {
      sinceToken += text.length;
      tokenizer.write(text);
      if (sinceToken > IMPORT_LIMITS.valueBytes) throw faults.valueTooLong();
      if (held > IMPORT_LIMITS.entryValues) throw faults.entryTooLarge();
    },
    isOpen: () => depth > 0,
  };
}

/**
 * The whole entries after the brace that `text` starts with, and the place of their last brace. Where they end is a
 * guess, by the look of the first seam, but text that is cut anywhere else does not parse.
 */
function wholeEntries(text: string): { values: unknown[]; end: number } {
  const seam = SEAM.exec(text)?.[0];
  for (let tries = 0, end = text.length; seam && tries < SEAMS_TRIED; tries++) {
    end = text.lastIndexOf(seam, end - 1);
    try {
      return { values: (JSON.parse(`[0${text.slice(1, end + 1)}]`) as unknown[]).slice(1), end };
    } catch {
      continue;
    }
  }
  return { values: [], end: 0 };
}

/**
 * Splits JSON, or JSON Lines, into entries. The streaming parser reads whatever straddles two pieces of text. The
 * entries that lie whole within a piece go to the engine's own parser, which is many times faster on a phone.
 */
export function splitEntries(take: TakeEntry): TextStream {
  const streamed: Parameters<TakeEntry>[] = [];
  const stream = openStream((...entry) => streamed.push(entry));
  let position = 0;

  /** Gives the list of the last entry that the text completed. */
  function feed(text: string): string | null | undefined {
    try {
      stream.write(text);
    } catch (error) {
      if (error instanceof InputError) throw error;
      const [, found = '?'] = /"(.{1,20}?)"/.exec(String(error)) ?? [];
      throw faults.damaged(`“${found}” is not valid JSON where it stands, after character ${position}`);
    }
    position += text.length;
    const entries = streamed.splice(0);
    for (const entry of entries) take(...entry);
    return entries.pop()?.[1];
  }

  return {
    write(text): void {
      let at = 0;
      for (let brace = text.indexOf('}'); brace >= 0; brace = text.indexOf('}', at)) {
        feed(text.slice(at, brace));
        at = brace + 1;
        const list = feed('}');
        if (typeof list !== 'string') continue;
        const { values, end } = wholeEntries(text.slice(brace));
        for (const value of values) take(value, list);
        at += end;
        position += end;
        break;
      }
      feed(text.slice(at));
    },
    isOpen: stream.isOpen,
  };
}
