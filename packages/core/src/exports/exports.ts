import type { WriteOptions } from '../ledger/ledger';
import type { ReadableFile } from '../ports/files';

export type ExportFormat = 'backup' | 'gpx' | 'geojson' | 'csv';

export interface Restored {
  /** When the backup was made. */
  createdAt: number;
  /** The positions that it holds, and how many of those the history lacked. */
  fixes: number;
  newFixes: number;
  thumbnails: number;
}

export interface Exports {
  /** Writes a file in bounded memory, and offers it through the share sheet. Aborting offers nothing. */
  share(format: ExportFormat, options?: WriteOptions): Promise<void>;
  /**
   * Merges a backup into the history, all or nothing. Of two versions of a fact, the later wins.
   * A file that is no backup, is damaged or is too new rejects with an `InputError`.
   */
  restore(file: ReadableFile, options?: WriteOptions): Promise<Restored>;
}
