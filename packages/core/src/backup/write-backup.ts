import base64 from 'base64-js';
import { sql } from 'kysely';
import type { ExportJob } from '../exports/export-job';
import { livePhotoRefIds } from '../photos/cleanup';
import { fixOfRow } from '../storage/fix-rows';
import { markOfRow } from '../storage/marks';
import { BACKUP_FORMAT, BACKUP_VERSION, listFix } from './backup-format';
import { checkedLines } from './checked-lines';

const FIXES_PER_LINE = 250;
/** Fewer, since a note can be long. */
const MARKS_PER_LINE = 100;

type WriteLine = (line: object) => Promise<void>;

async function writeMarks(job: ExportJob, writeLine: WriteLine): Promise<void> {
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
    if (rows.length === 0) return;
    await writeLine({ type: 'marks', rows: rows.map(markOfRow) });
    const { entity, field, id } = rows[rows.length - 1];
    after = [entity, id, field];
  }
}

async function writeFixes(job: ExportJob, writeLine: WriteLine): Promise<void> {
  let after = '';
  for (;;) {
    const rows = await job.journal.ledger.db
      .selectFrom('fixes')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(FIXES_PER_LINE)
      .execute();
    if (rows.length === 0) return;
    await writeLine({ type: 'fixes', rows: rows.map((row) => listFix(fixOfRow(row))) });
    job.wroteFixes(rows.length);
    after = rows[rows.length - 1].id;
  }
}

async function writeThumbnails(job: ExportJob, writeLine: WriteLine): Promise<void> {
  for (const id of await livePhotoRefIds(job.journal.ledger.db)) {
    const jpeg = await job.thumbnails.read(id);
    if (jpeg) await writeLine({ type: 'thumbnail', id, jpeg: base64.fromByteArray(jpeg) });
  }
}

export async function writeBackup(job: ExportJob): Promise<void> {
  const lines = checkedLines();
  const writeLine: WriteLine = (line) => job.write(lines.write(line));
  await writeLine({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: job.journal.ports.clock.now(),
  });
  for (const writePart of [writeMarks, writeFixes, writeThumbnails]) await writePart(job, writeLine);
  await writeLine({ type: 'end' });
}
