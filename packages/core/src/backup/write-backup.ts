import base64 from 'base64-js';
import { sql } from 'kysely';
import type { ExportJob } from '../exports/export-job';
import { livePhotoRefIds } from '../photos/cleanup';
import { fixOfRow } from '../storage/fix-rows';
import { markOfRow } from '../storage/marks';
import { BACKUP_FORMAT, BACKUP_VERSION, listFix, type BackupCounts } from './backup-format';

const FIXES_PER_LINE = 250;
/** Fewer, since a note can be long. */
const MARKS_PER_LINE = 100;

const writeLine = (job: ExportJob, line: object): Promise<void> => job.write(`${JSON.stringify(line)}\n`);

async function writeMarks(job: ExportJob): Promise<number> {
  let count = 0;
  let after = ['', '', ''];
  for (;;) {
    const rows = await job.journal.ledger.db
      .selectFrom('marks')
      .selectAll()
      .where(sql<boolean>`(entity, id, field) > (${sql.join(after)})`)
      // A thumbnail's address holds on one server only, and not past a wipe. Without it, sync uploads it again.
      .where('field', '!=', 'thumbUrl')
      .orderBy(sql`entity, id, field`)
      .limit(MARKS_PER_LINE)
      .execute();
    if (rows.length === 0) return count;
    await writeLine(job, { type: 'marks', rows: rows.map(markOfRow) });
    count += rows.length;
    const { entity, field, id } = rows[rows.length - 1];
    after = [entity, id, field];
  }
}

async function writeFixes(job: ExportJob): Promise<number> {
  let count = 0;
  let after = '';
  for (;;) {
    const rows = await job.journal.ledger.db
      .selectFrom('fixes')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(FIXES_PER_LINE)
      .execute();
    if (rows.length === 0) return count;
    await writeLine(job, { type: 'fixes', rows: rows.map((row) => listFix(fixOfRow(row))) });
    count += rows.length;
    job.wroteFixes(rows.length);
    after = rows[rows.length - 1].id;
  }
}

async function writeThumbnails(job: ExportJob): Promise<number> {
  let count = 0;
  for (const id of await livePhotoRefIds(job.journal.ledger.db)) {
    const jpeg = await job.thumbnails.read(id);
    if (!jpeg) continue;
    await writeLine(job, { type: 'thumbnail', id, jpeg: base64.fromByteArray(jpeg) });
    count += 1;
  }
  return count;
}

export async function writeBackup(job: ExportJob): Promise<void> {
  await writeLine(job, {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: job.journal.ports.clock.now(),
  });
  const counts: BackupCounts = {
    marks: await writeMarks(job),
    fixes: await writeFixes(job),
    thumbnails: await writeThumbnails(job),
  };
  await writeLine(job, { type: 'end', counts });
}
