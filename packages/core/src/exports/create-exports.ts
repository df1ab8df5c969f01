import { restoreBackup } from '../backup/restore-backup';
import { writeBackup } from '../backup/write-backup';
import { createPace } from '../imports/pace';
import type { Journal } from '../journal';
import type { WriteOptions } from '../ledger/ledger';
import type { Sharing } from '../ports/sharing';
import type { Thumbnails } from '../ports/thumbnails';
import { today } from '../time/zones';
import { writeCsv } from './csv';
import type { ExportJob } from './export-job';
import type { ExportFormat, Exports } from './exports';
import { writeGeoJson } from './geojson';
import { writeGpx } from './gpx';

const FORMATS: Record<
  ExportFormat,
  { ending: string; mimeType: string; write(job: ExportJob): Promise<void> }
> = {
  backup: { ending: '-backup.jsonl', mimeType: 'application/octet-stream', write: writeBackup },
  gpx: { ending: '.gpx', mimeType: 'application/gpx+xml', write: writeGpx },
  geojson: { ending: '.geojson', mimeType: 'application/geo+json', write: writeGeoJson },
  csv: { ending: '.csv', mimeType: 'text/csv', write: writeCsv },
};

export function createExports(
  journal: Journal,
  { sharing, thumbnails }: { sharing: Sharing; thumbnails: Thumbnails },
): Exports {
  const { clock } = journal.ports;
  journal.ledger.subscribe(({ erased }) => (erased ? sharing.clear() : undefined));

  async function share(format: ExportFormat, { onProgress, signal }: WriteOptions = {}): Promise<void> {
    const { ending, mimeType, write } = FORMATS[format];
    const pace = createPace(clock, signal);
    const encoder = new TextEncoder();
    const { total } = await journal.ledger.db
      .selectFrom('fixes')
      .select(({ fn }) => fn.countAll<number>().as('total'))
      .executeTakeFirstOrThrow();
    let done = 0;
    await sharing.share({ name: `milestones-${today(clock)}${ending}`, mimeType }, async (append) => {
      await write({
        journal,
        thumbnails,
        pace,
        async write(text) {
          await append(encoder.encode(text));
          await pace();
        },
        wroteFixes: (count) => onProgress?.((done += count) / Math.max(total, done)),
      });
      onProgress?.(1);
    });
  }

  return { share, restore: (file, options) => restoreBackup(journal, thumbnails, file, options) };
}
