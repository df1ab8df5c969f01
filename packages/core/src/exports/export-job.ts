import type { Pace } from '../imports/pace';
import type { Journal } from '../journal';
import type { Thumbnails } from '../ports/thumbnails';

/** What a format needs to write one file. */
export interface ExportJob {
  journal: Journal;
  thumbnails: Thumbnails;
  pace: Pace;
  /** Appends to the file. Rejects after Cancel. */
  write(text: string): Promise<void>;
  /** Moves the progress bar on. */
  wroteFixes(count: number): void;
}
