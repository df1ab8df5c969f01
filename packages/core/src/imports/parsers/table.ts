import Papa, { type ParseResult } from 'papaparse';
import { InputError } from '../../input-error';
import { IMPORT_LIMITS } from '../limits';
import { faults } from './faults';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_LINES_ABOVE = 50;

export interface Header {
  cells: string[];
  delimiter: string;
  /** Counted from 1. */
  line: number;
}

const parse = (text: string, delimiter: string, more: boolean): ParseResult<string[]> =>
  new Papa.Parser({ delimiter, newline: '\n' }).parse(text, 0, more) as ParseResult<string[]>;

/** Looks past titles and notes for the first line that some delimiter makes a header of. */
export function findHeader(head: string, isHeader: (cells: string[]) => boolean): Header | null {
  for (const [index, line] of head.split(/\r\n?|\n/, MOST_LINES_ABOVE).entries()) {
    for (const delimiter of DELIMITERS.filter((mark) => line.includes(mark))) {
      const [cells] = parse(line, delimiter, false).data;
      if (isHeader(cells)) return { cells, delimiter, line: index + 1 };
    }
  }
  return null;
}

/** Streams the rows below a header. */
export function openTable(
  header: Header,
  take: (cells: string[], row: number) => void,
): { write: (bytes: Uint8Array) => void; end(): void } {
  const decoder = new TextDecoder();
  const width = header.cells.length;
  let row = 0;
  let unfinished = '';
  let narrowest = width;

  function takeRow(cells: string[]): void {
    row++;
    if (cells.length > width && cells.slice(width).some((cell) => cell.trim() !== '')) {
      throw new InputError(
        `has more values in row ${row} than it has columns. Put quotes around any value that holds a “${header.delimiter}”.`,
      );
    }
    if (cells.length < 2) return;
    narrowest = Math.min(narrowest, cells.length);
    take(cells, row);
  }

  const neverClosed = (rowsOn = 0): Error =>
    faults.damaged(`a quote in row ${row + rowsOn + 1} is never closed`);

  return {
    write(bytes): void {
      let text = unfinished + decoder.decode(bytes, { stream: true });
      // A return at the very end waits for the line feed that may follow it.
      if (text.includes('\r')) text = text.replace(/\r\n|\r(?!$)/g, '\n');
      for (; row < header.line && text.includes('\n'); row++) text = text.slice(text.indexOf('\n') + 1);
      const { data, errors, meta } = parse(text, header.delimiter, true);
      // A stray quote makes one value of all the rows up to the next.
      const swallowing = errors.find(({ row: at = 0 }) => data[at]?.some((cell) => cell.includes('\n')));
      if (swallowing) throw neverClosed(swallowing.row);
      unfinished = text.slice(meta.cursor);
      data.forEach(takeRow);
      if (unfinished.length > IMPORT_LIMITS.lineBytes)
        throw unfinished.includes('\n') ? neverClosed() : faults.lineTooLong();
    },
    end(): void {
      if (row < header.line) return;
      const { data, errors } = parse(unfinished.replace(/\r$/, ''), header.delimiter, false);
      if (errors.length > 0 && unfinished.includes('\n')) throw neverClosed();
      const short = data.some(
        (cells) => cells.length < narrowest && cells.some((cell) => /^\W*\d/.test(cell)),
      );
      if (errors.length > 0 || short) throw faults.cutOff();
      data.forEach(takeRow);
    },
  };
}
