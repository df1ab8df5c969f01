import { isOnEarth, type Position } from '@milestones/atlas/distance';
import { findHeader, openTable, type Header } from '@milestones/core/imports/parsers/table';
import { findColumns, readingIn } from '@milestones/core/imports/values/columns';
import { readDegrees } from '@milestones/core/imports/values/degrees';
import { InputError } from '@milestones/core/input-error';

function namesBothColumns(cells: string[]): boolean {
  const { lat, lon } = findColumns(cells);
  return lat >= 0 && lon >= 0;
}

function isBarePosition(cells: string[]): boolean {
  return cells.length === 2 && cells.map(readDegrees).every(Number.isFinite);
}

function headerOf(text: string): Header {
  const named = findHeader(text, namesBothColumns);
  if (named) return named;
  const firstRow = findHeader(text, isBarePosition);
  if (firstRow?.line === 1) return { ...firstRow, cells: ['lat', 'lon'], line: 0 };
  throw new InputError('needs to be a CSV file in UTF-8, with columns named “lat” and “lon”.');
}

function positionsIn(bytes: Uint8Array): Position[] {
  const header = headerOf(new TextDecoder().decode(bytes));
  const columns = findColumns(header.cells);
  const positions: Position[] = [];
  const table = openTable(header, (cells, row) => {
    if (cells.join('').trim() === '' || cells[columns.lat] === header.cells[columns.lat]) return;
    const { lat, lon } = readingIn(cells, columns);
    // Skipping the row would put every later line of output beside the wrong one.
    if (!isOnEarth(lat, lon)) {
      throw new InputError(
        `has no position in row ${row}: “${cells[columns.lat] ?? ''}”, “${cells[columns.lon] ?? ''}”. ` +
          'A latitude runs from −90 to 90, and a longitude from −180 to 180.',
      );
    }
    positions.push({ lat, lon });
  });
  table.write(bytes);
  table.end();
  return positions;
}

/** Reads a table as the app's importer does, except that it needs no times. */
export function readPositions(name: string, bytes: Uint8Array): Position[] {
  try {
    return positionsIn(bytes);
  } catch (error) {
    throw error instanceof InputError ? new InputError(`${name} ${error.message}`) : error;
  }
}
