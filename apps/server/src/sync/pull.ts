import type { Page, Position } from '@milestones/protocol/api/sync';
import type { Context } from '../context';
import { formatCursor, parseCursor, readHeadFor } from './cursors';
import { changedFixes } from './fix-table';
import { changedMarks } from './mark-tables';

/** About 100 kB gzipped, which a poor connection carries within the app's timeout. */
const PAGE_ROWS = 2000;

/**
 * A page is a range of versions, not the first rows in some order: nothing is sorted, so it costs the same
 * however many rows follow it and whatever statistics PostgreSQL has.
 */
export function pull(context: Context, userId: number, position: Position): Promise<Page> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      const head = await readHeadFor(db, userId, position, { lock: false, now: context.now });
      const after = position.since ? parseCursor(position.since).version : 0;
      const end =
        head.version - after <= PAGE_ROWS
          ? head
          : await db
              .selectFrom('pushes')
              .select(['version', 'token'])
              .where('user_id', '=', userId)
              .where('version', '>=', after + PAGE_ROWS)
              .orderBy('version')
              .limit(1)
              .executeTakeFirstOrThrow();

      const changes = { userId, after, until: end.version };
      const upToDate = after === head.version;
      return {
        serverTime: context.now(),
        cursor: formatCursor({ ...head, ...end }),
        head: formatCursor(head),
        remaining: head.version - end.version,
        fixes: upToDate ? [] : await changedFixes(db, changes),
        marks: upToDate ? [] : await changedMarks(db, changes),
      };
    });
}
