import { eachChunk, lineSplitter } from '../imports/chunks';
import { InputError } from '../input-error';
import type { ReadableFile } from '../ports/files';
import { BACKUP_VERSION, entrySchema, headerSchema, type BackupEntry } from './backup-format';
import { checkedLines } from './checked-lines';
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

  const checked = checkedLines();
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
    if (line === '') return;
    lineNumber += 1;
    if (ended) throw damaged('something follows its end');
    if (
      lineNumber === 1 &&
      parse(headerSchema.pick({ version: true }), line, isLast).version > BACKUP_VERSION
    )
      throw fault('was made by a newer version of the app. Update the app to restore it.');
    if (!checked.isIntact(line))
      throw isLast ? cutOff() : damaged(`line ${lineNumber} is not as it was saved`);
    if (lineNumber === 1) {
      createdAt = parse(headerSchema, line, isLast).createdAt;
      return;
    }
    const entry = parse(entrySchema, line, isLast);
    ended = entry.type === 'end';
    await take(entry, bytesRead / file.size);
  }

  await eachChunk(file, async (bytes) => {
    bytesRead += bytes.length;
    for (const line of lines.write(bytes)) await takeLine(line.trim());
    if (lines.rest().length > LONGEST_LINE) throw damaged(`line ${lineNumber + 1} is too long`);
  });
  await takeLine(lines.rest().trim(), true);
  if (!ended || createdAt === undefined) throw cutOff();
  return createdAt;
}
