import { InputError } from '../../input-error';
import { findHeader, openTable, type Header } from '../parsers/table';
import { deviceIn, findColumns, readingIn, timeIn, type Columns } from '../values/columns';
import type { DateOrder } from '../values/times';
import type { FileReading, Parser, Sink, TextFormat } from './format';

/** Twelve days of a fix every second: after that a date has to show its order. */
const MOST_WAITING = 1_100_000;

function isHeader(cells: string[]): boolean {
  const { lat, lon, time, date } = findColumns(cells);
  // X and Y are a position in a GIS export, but an acceleration in a table with a Z.
  const named =
    lat >= 0 && (cells[lat].trim().length > 1 || (Math.max(time, date) >= 0 && !cells.includes('z')));
  return named && lon >= 0;
}

const isSummary = (cells: string[]): boolean => cells.some((cell) => /^\s*(total|sum|average)/i.test(cell));

interface Row {
  cells: string[];
  columns: Columns;
  row: number;
}

const dateFault = ({ cells, columns, row }: Row, what: string): Error =>
  new InputError(
    `has a date in row ${row}, “${String(timeIn(cells, columns)).trim().slice(0, 40)}”, that ${what}`,
  );

/** Rows wait until some date in the table shows whether the day or the month comes first. */
function rowReader(header: Header, sink: Sink): { read(cells: string[], row: number): void; end(): void } {
  let columns = findColumns(header.cells);
  if (columns.time < 0 && columns.date < 0)
    throw new InputError('has positions but no times: none of its columns is named “time” or “date”.');
  const latitudeName = header.cells[columns.lat];
  let order: DateOrder | undefined;
  const waiting: Row[] = [];

  function add(reading: FileReading, cells: string[], row?: number): void {
    const isData = reading.time !== null || !(Number.isNaN(reading.lat) || isSummary(cells));
    if (isData) sink.add(reading, deviceIn(cells, columns));
    // Tables that were pasted together need not have their columns in one order.
    else if (cells.includes(latitudeName)) columns = findColumns(cells);
    // A row of units may follow the header.
    else if (row === header.line + 1)
      columns = findColumns(header.cells.map((name, at) => `${name} (${cells[at]})`));
  }

  function end(): void {
    if (waiting.length > 0)
      throw dateFault(waiting[0], 'could be day first or month first. Write dates as 2024-12-31.');
  }

  function read(cells: string[], row: number): void {
    const reading = readingIn(cells, columns, order);
    if (reading.order === 'either') {
      if (waiting.push({ cells, columns, row }) > MOST_WAITING) end();
      return;
    }
    if (reading.order && reading.order !== order) {
      if (order) throw dateFault({ cells, columns, row }, 'has its day and month the other way round.');
      order = reading.order;
      for (const earlier of waiting.splice(0))
        add(readingIn(earlier.cells, earlier.columns, order), earlier.cells);
    }
    add(reading, cells, row);
  }

  return { read, end };
}

/** Any table with a latitude, a longitude and a time, under whichever of their usual names. */
export const csv: TextFormat = (head, sink): Parser | null => {
  const header = findHeader(head, isHeader);
  if (!header) return null;
  const rows = rowReader(header, sink);
  const table = openTable(header, rows.read);
  return {
    write: table.write,
    end(): string {
      table.end();
      rows.end();
      return 'CSV';
    },
  };
};
