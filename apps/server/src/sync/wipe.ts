import { MARK_FIELDS } from '@milestones/protocol/marks';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/tables';
import { knowsLostWipe, parseCursor, readHead, startCursor } from './cursors';

/** Thumbnails go with their photo references. */
async function deleteFacts(db: Database, userId: number): Promise<void> {
  for (const table of ['fixes', ...Object.keys(MARK_FIELDS), 'pushes']) {
    await sql`DELETE FROM ${sql.table(table)} WHERE user_id = ${userId}`.execute(db);
  }
}

/**
 * Gives the cursor at which the account starts again. `repeat` is a cursor that knows of a wipe which a backup
 * undid. That wipe is made again under its first time, and only once however many devices ask.
 */
export function wipe(context: Context, userId: number, repeat?: string): Promise<string> {
  const lost = repeat === undefined ? null : parseCursor(repeat);
  return context.db.transaction().execute(async (db) => {
    const head = await readHead(db, userId, { lock: true });
    if (lost && !knowsLostWipe(lost, head)) return startCursor(head.wipedAt);

    // Wipes must stay in order even if the clocks of two instances disagree.
    const wipedAt = lost?.wipedAt ?? Math.max(context.now(), head.wipedAt + 1, head.createdAt);
    await deleteFacts(db, userId);
    await db
      .updateTable('users')
      .set({ version: 0, token: 0, wiped_at: new Date(wipedAt), wipe_repeated: lost !== null })
      .where('id', '=', userId)
      .execute();
    return startCursor(wipedAt);
  });
}

export function deleteAccount(context: Context, userId: number): Promise<void> {
  return context.db.transaction().execute(async (db) => {
    // First, since it waits for any push under way and turns the next away.
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await deleteFacts(db, userId);
  });
}
