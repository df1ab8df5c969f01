import pMap from 'p-map';
import type { Stage } from '../imports/imports';
import type { Journal } from '../journal';
import type { PhotoLibrary } from '../ports/photo-library';
import { inChunks } from '../storage/bulk';

/** How many calls to the library may be under way at once. On Android each holds a file open. */
export const LIBRARY_CALLS = 8;

/** Between two looks at Cancel. */
const READ_AT_ONCE = 100;
/** Each save waits for the disk. A scan that is killed loses no more than this. */
const SAVE_EVERY_MS = 2000;

export interface ScanJob {
  journal: Journal;
  library: PhotoLibrary;
  stage: Stage;
}

interface Pass<Item> {
  read: (item: Item) => Promise<void>;
  /** Stores what was read since its last call. */
  save: () => Promise<void>;
  onProgress: (done: number) => void;
}

/** Reads the items several at a time. It saves now and then, and however it ends, so that a later pass resumes. */
export async function runPass<Item>(
  { journal, stage }: ScanJob,
  items: readonly Item[],
  { read, save, onProgress }: Pass<Item>,
): Promise<void> {
  if (items.length === 0) return;
  const { clock } = journal.ports;
  let savedAt = clock.now();
  let done = 0;
  try {
    for (const batch of inChunks(items, READ_AT_ONCE)) {
      onProgress(done);
      await stage.pace();
      await pMap(batch, read, { concurrency: LIBRARY_CALLS });
      done += batch.length;
      if (Math.abs(clock.now() - savedAt) < SAVE_EVERY_MS) continue;
      await save();
      savedAt = clock.now();
    }
    onProgress(done);
  } finally {
    await save();
  }
}
