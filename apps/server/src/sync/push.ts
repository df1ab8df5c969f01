import { API_LIMITS } from '@milestones/protocol/api/limits';
import { ProblemError } from '@milestones/protocol/api/problem';
import type { Facts, Receipt, UncheckedPush } from '@milestones/protocol/api/sync';
import { fixSchema } from '@milestones/protocol/fix';
import { markSchema } from '@milestones/protocol/marks';
import { z } from 'zod';
import type { Context } from '../context';
import { explain } from '../explain';
import { dropRemovedThumbnails } from '../thumbnails';
import { formatCursor, newToken, readHeadFor } from './cursors';
import { mergeFixes } from './fix-table';
import { mergeMarks } from './mark-tables';

const compiledFixSchema = z.compile(fixSchema);

const ROW_LENGTH = 500;
const UNKNOWN = 'The server does not know this kind of change';

/** Pages are cut by the counter, so a long note raises it by as many rows as it would fill. */
const weigh = ({ fixes, marks }: Facts): number =>
  marks.reduce((sum, mark) => sum + Math.ceil(JSON.stringify(mark.value).length / ROW_LENGTH), fixes.length);

/** An entity or field that matches none of ours most likely comes from a newer app. */
const reasonFor = (error: z.ZodError): string =>
  error.issues[0].code === 'invalid_union' ? UNKNOWN : explain(error, 'row');

/** Parsing drops the keys that a newer app has added, and a row must not be acknowledged without them. */
function isWhole(parsed: unknown, sent: unknown): boolean {
  if (parsed === sent || typeof parsed !== 'object') return parsed === sent;
  const [kept, given] = [parsed, sent] as Record<string, unknown>[];
  return Object.keys(given).every((key) => isWhole(kept[key], given[key]));
}

function checkRows(body: UncheckedPush): Facts & Pick<Receipt, 'refused'> {
  if (body.fixes.length + body.marks.length > API_LIMITS.pushRows) {
    throw new ProblemError({
      code: 'too_large',
      message: `A push holds at most ${API_LIMITS.pushRows} rows.`,
    });
  }
  const refused: Receipt['refused'] = [];
  const accepted = <Row>(list: keyof Facts, schema: z.ZodType<Row>): Row[] =>
    body[list].flatMap((row, index) => {
      const parsed = schema.safeParse(row);
      if (parsed.success && isWhole(parsed.data, row)) return [parsed.data];
      refused.push({ list, index, reason: parsed.success ? UNKNOWN : reasonFor(parsed.error) });
      return [];
    });
  return { fixes: accepted('fixes', compiledFixSchema), marks: accepted('marks', markSchema), refused };
}

export function push(context: Context, userId: number, body: UncheckedPush): Promise<Receipt> {
  const { refused, ...facts } = checkRows(body);
  return context.db.transaction().execute(async (db) => {
    const before = await readHeadFor(db, userId, body, { lock: true, now: context.now });

    const commit = { userId, version: before.version + weigh(facts), token: newToken(context.now()) };
    const changes = [await mergeFixes(db, commit, facts.fixes), await mergeMarks(db, commit, facts.marks)];
    const changed = changes.includes(true);
    if (changed) {
      await dropRemovedThumbnails(db, userId, facts.marks);
      const { version, token } = commit;
      await db
        .with('logged', (query) => query.insertInto('pushes').values({ user_id: userId, version, token }))
        .updateTable('users')
        .set({ version, token })
        .where('id', '=', userId)
        .execute();
    }

    const head = formatCursor(changed ? { ...before, ...commit } : before);
    return { serverTime: context.now(), before: formatCursor(before), head, refused };
  });
}
