/**
 * Each line of a backup ends with the CRC-32 of all the lines so far, each taken up to its own `,"crc":`. A changed
 * digit or a lost line therefore shows before the line is used.
 */
import CRC32 from 'crc-32';

const FIELD = ',"crc":';

export interface CheckedLines {
  write(value: object): string;
  isIntact(line: string): boolean;
}

/** For one pass through one file. */
export function checkedLines(): CheckedLines {
  let crc = 0;
  const finish = (start: string): string => `${start}${FIELD}${(crc = CRC32.str(start, crc)) >>> 0}}`;
  return {
    write: (value) => `${finish(JSON.stringify(value).slice(0, -1))}\n`,
    isIntact: (line) => finish(line.slice(0, line.lastIndexOf(FIELD))) === line,
  };
}
