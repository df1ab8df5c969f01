import Papa from 'papaparse';
import type { Spot } from '../fixes/spot';
import type { ExportJob } from './export-job';
import { COLUMNS, writeMilestones, writePositions, type Milestone } from './exported-points';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run. Papa's own pattern misses a note of several lines. */
const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

const lines = (rows: unknown[][]): string =>
  rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '';

const row = (spot: Spot, milestone?: Milestone): unknown[] =>
  COLUMNS.map(([, valueOf]) => valueOf(spot, milestone));

export async function writeCsv(job: ExportJob): Promise<void> {
  await job.write(BYTE_ORDER_MARK + lines([COLUMNS.map(([name]) => name)]));
  await writeMilestones(job, (milestones) =>
    lines(milestones.map((milestone) => row(milestone.spot, milestone))),
  );
  await writePositions(job, (spots) => lines(spots.map((spot) => row(spot))));
}
