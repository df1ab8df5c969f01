import type { ReadableFile } from '../ports/files';
import { BACKUP_FORMAT } from './backup-format';

const OPENING = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

/** By its first bytes, whatever it is called. */
export async function isBackup(file: ReadableFile): Promise<boolean> {
  return OPENING.test(new TextDecoder().decode(await file.read(0, 100)));
}
