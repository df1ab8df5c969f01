import Papa from 'papaparse';
import { COLUMNS } from './columns';
import type { ExportJob } from './export-job';
import { writePoints } from './exported-points';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run. Papa's own pattern misses a note of several lines. */
const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

const lines = (rows: unknown[][]): string => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

export async function writeCsv(job: ExportJob): Promise<void> {
  await job.write(BYTE_ORDER_MARK + lines([COLUMNS.map(([name]) => name)]));
  await writePoints(job, (page) => lines(page.map((point) => COLUMNS.map(([, valueOf]) => valueOf(point)))));
}
