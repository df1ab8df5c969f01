import { eachChunk, lineSplitter } from '../imports/chunks';
import { InputError } from '../input-error';
import type { ReadableFile } from '../ports/files';
import {
  BACKUP_VERSION,
  entrySchema,
  headerSchema,
  type BackupCounts,
  type BackupEntry,
} from './backup-format';
import { isBackup } from './is-backup';

/** A line of a hundred notes, each of the greatest length and wholly of escapes, comes to 6 million. */
const LONGEST_LINE = 8_000_000;

/**
 * Hands over a backup's entries in order, each one checked, and resolves to when the backup was made. Only then is
 * the file known to be whole.
 */
export async function readBackup(
  file: ReadableFile,
  take: (entry: BackupEntry, fractionRead: number) => Promise<void>,
): Promise<number> {
  const fault = (what: string): InputError => new InputError(`${file.name} ${what}`);
  const cutOff = (): InputError => fault('is cut off before its end. Copy it again, or use another backup.');
  const damaged = (where: string): InputError =>
    fault(`is damaged: ${where}. Copy it again, or use another backup.`);
  if (file.size === 0) throw fault('is empty.');
  if (!(await isBackup(file)))
    throw fault('is not a backup made by this app. Tracks go in through Import from files.');

  const counts: BackupCounts = { marks: 0, fixes: 0, thumbnails: 0 };
  const lines = lineSplitter();
  let createdAt: number | undefined;
  let ended = false;
  let lineNumber = 0;
  let bytesRead = 0;

  function parse<T>(schema: { parse(value: unknown): T }, line: string, isLast: boolean): T {
    try {
      return schema.parse(JSON.parse(line));
    } catch {
      throw isLast ? cutOff() : damaged(`line ${lineNumber} cannot be read`);
    }
  }

  async function takeLine(line: string, isLast = false): Promise<void> {
    if (line.trim() === '') return;
    lineNumber += 1;
    if (ended) throw damaged('something follows its end');
    if (createdAt === undefined) {
      const { version } = parse(headerSchema.pick({ version: true }), line, isLast);
      if (version > BACKUP_VERSION)
        throw fault('was made by a newer version of the app. Update the app to restore it.');
      createdAt = parse(headerSchema, line, isLast).createdAt;
      return;
    }
    const entry = parse(entrySchema, line, isLast);
    if (entry.type === 'thumbnail') counts.thumbnails += 1;
    else if (entry.type !== 'end') counts[entry.type] += entry.rows.length;
    else if (JSON.stringify(entry.counts) === JSON.stringify(counts)) ended = true;
    else throw damaged('lines are missing');
    await take(entry, bytesRead / file.size);
  }

  await eachChunk(file, async (bytes) => {
    bytesRead += bytes.length;
    for (const line of lines.write(bytes)) await takeLine(line);
    if (lines.rest().length > LONGEST_LINE) throw damaged(`line ${lineNumber + 1} is too long`);
  });
  await takeLine(lines.rest(), true);
  if (!ended || createdAt === undefined) throw cutOff();
  return createdAt;
}
