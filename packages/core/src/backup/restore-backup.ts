import base64 from 'base64-js';
import { sql } from 'kysely';
import type { Restored } from '../exports/exports';
import { createPace } from '../imports/pace';
import type { Journal } from '../journal';
import type { Write, WriteOptions } from '../ledger/ledger';
import { sweepThumbnails } from '../photos/cleanup';
import type { ReadableFile } from '../ports/files';
import type { Thumbnails } from '../ports/thumbnails';
import type { Database } from '../storage/schema';
import { readBackup } from './read-backup';

/** The share of the progress bar that reading takes. The replay has the rest. */
const READING = 0.7;

async function countFixes(db: Database): Promise<number> {
  const { rows } = await sql<{
    count: number;
  }>`select count(*) as count from fixes where not deleted`.execute(db);
  return rows[0].count;
}

export async function restoreBackup(
  { ledger, ports }: Journal,
  thumbnails: Thumbnails,
  file: ReadableFile,
  { onProgress, signal }: WriteOptions = {},
): Promise<Restored> {
  const pace = createPace(ports.clock, signal);

  async function merge(write: Write): Promise<Restored> {
    const fixesBefore = await countFixes(write.db);
    const held = new Set(await thumbnails.list());
    const read = { fixes: 0, thumbnails: 0 };
    const createdAt = await readBackup(file, async (entry, fractionRead) => {
      if (entry.type === 'marks') await write.merge({ marks: entry.rows }, { queue: true });
      if (entry.type === 'fixes') {
        await write.merge({ fixes: entry.rows }, { queue: true });
        read.fixes += entry.rows.filter((fix) => !fix.deleted).length;
      }
      if (entry.type === 'thumbnail') {
        if (!held.has(entry.id)) await thumbnails.write(entry.id, base64.toByteArray(entry.jpeg));
        read.thumbnails += 1;
      }
      onProgress?.(fractionRead * READING);
      await pace();
    });
    await write.reconcileOrigins();
    return { createdAt, ...read, newFixes: Math.max(0, (await countFixes(write.db)) - fixesBefore) };
  }

  try {
    const replayed = (fraction: number): void => onProgress?.(READING + fraction * (1 - READING));
    return (await ledger.write(merge, { signal, onProgress: replayed })).result;
  } finally {
    // Files are no part of the transaction, and some belong to photos that were removed since the backup.
    await sweepThumbnails(ledger, thumbnails).catch((error: unknown) => ports.errors.report(error));
  }
}
