import { createHash, randomBytes } from 'node:crypto';
import type { Tokens } from '@milestones/protocol/api/auth';
import { unauthorized } from '@milestones/protocol/api/problem';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/tables';
import { spend, spendFor } from '../rate-limits';

const TOKEN_SECONDS = 3600;
/** A session ends after this long without a refresh. */
export const SESSION_MS = 400 * 86_400_000;

const hash = (token: string): Buffer => createHash('sha256').update(token).digest();
const newToken = (): string => randomBytes(32).toString('base64url');
const newTokens = (): Tokens => ({
  sessionToken: newToken(),
  refreshToken: newToken(),
  expiresIn: TOKEN_SECONDS,
});

async function storeTokens(
  db: Database,
  tokens: Tokens,
  link: { session_id: number; parent_hash: Buffer | null },
  now: number,
): Promise<Tokens> {
  await db
    .insertInto('tokens')
    .values({
      ...link,
      refresh_hash: hash(tokens.refreshToken),
      session_hash: hash(tokens.sessionToken),
      expires_at: new Date(now + TOKEN_SECONDS * 1000),
    })
    .execute();
  return tokens;
}

export function startSession(context: Context, email: string): Promise<Tokens> {
  const now = context.now();
  const tokens = newTokens();
  return context.db.transaction().execute(async (db) => {
    const user = await db
      .insertInto('users')
      .values({ email, created_at: new Date(now) })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const session = await db
      .insertInto('sessions')
      .values({
        user_id: user.id,
        used_hash: hash(tokens.refreshToken),
        expires_at: new Date(now + SESSION_MS),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return storeTokens(db, tokens, { session_id: session.id, parent_hash: null }, now);
  });
}

/**
 * A token can be used again until one given in exchange for it is used, so a lost reply signs nobody out.
 * Any other token of the session shows that two parties hold it, and ends it.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const now = context.now();
  const used = hash(refreshToken);
  const tokens = await context.db.transaction().execute(async (db) => {
    const session = await db
      .selectFrom('tokens')
      .innerJoin('sessions', 'sessions.id', 'tokens.session_id')
      .select(['sessions.id', 'used_hash', 'parent_hash'])
      .where('refresh_hash', '=', used)
      .where('sessions.expires_at', '>', new Date(now))
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!session) return null;
    if (!session.used_hash.equals(used) && !session.parent_hash?.equals(session.used_hash)) {
      await db.deleteFrom('sessions').where('id', '=', session.id).execute();
      return null;
    }
    await spend({ ...context, db }, 'refreshesBySession', session.id);
    await db
      .updateTable('sessions')
      .set({ used_hash: used, expires_at: new Date(now + SESSION_MS) })
      .where('id', '=', session.id)
      .execute();
    return storeTokens(db, newTokens(), { session_id: session.id, parent_hash: used }, now);
  });
  if (!tokens) throw unauthorized();
  return tokens;
}

export async function endSession({ db }: Context, refreshToken: string): Promise<void> {
  const session = db.selectFrom('tokens').select('session_id').where('refresh_hash', '=', hash(refreshToken));
  await db.deleteFrom('sessions').where('id', '=', session).execute();
}

/** The id of the user whose token an `Authorization` header holds. The request counts against their rate. */
export async function authenticate(context: Context, header = ''): Promise<number> {
  const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
  if (!token) throw unauthorized();
  const session = await spendFor(
    context,
    'requestsByUser',
    sql<{ user_id: number }>`
      SELECT user_id, int8send(user_id) AS key FROM tokens JOIN sessions ON sessions.id = session_id
      WHERE session_hash = ${hash(token)} AND tokens.expires_at > ${new Date(context.now())}`,
  );
  if (!session) throw unauthorized();
  return session.user_id;
}
