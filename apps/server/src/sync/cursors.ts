/**
 * A cursor names a point in an account's history: the last wipe, the counter, and the token of the push
 * that brought the counter there. The token tells a server that was restored from a backup from one that was not,
 * even after other devices have moved the counter past the same value.
 */
import { randomInt } from 'node:crypto';
import { ProblemError, unauthorized } from '@milestones/protocol/api/problem';
import type { Position } from '@milestones/protocol/api/sync';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

interface Point {
  /** Milliseconds since 1970, or 0 if the account was never wiped. */
  wipedAt: number;
  version: number;
  token: number;
}

/** An account at its latest change. */
export interface Head extends Point {
  userId: number;
  createdAt: number;
  wipeRepeated: boolean;
  /** By version, those of the earlier pushes that were asked about. */
  tokens: Record<number, number> | null;
}

const TOKENS_A_SECOND = 2 ** 18;

/** Random, but for its upper digits, which hold the second of its push. */
export const newToken = (now: number): number =>
  Math.floor(now / 1000) * TOKENS_A_SECOND + randomInt(TOKENS_A_SECOND);

const pushedAt = ({ token }: Point): number => Math.floor(token / TOKENS_A_SECOND) * 1000;

export const formatCursor = ({ wipedAt, version, token }: Point): string =>
  [wipedAt, version, token].map((part) => part.toString(36)).join('.');

export const startCursor = (wipedAt: number): string => formatCursor({ wipedAt, version: 0, token: 0 });

export function parseCursor(cursor: string): Point {
  if (!/^[0-9a-z]{1,9}(\.[0-9a-z]{1,10}){2}$/.test(cursor)) {
    throw new ProblemError({
      code: 'invalid_request',
      message: 'That is not a cursor from this server. Leave it out to start from nothing.',
    });
  }
  const [wipedAt, version, token] = cursor.split('.').map((part) => parseInt(part, 36));
  return { wipedAt, version, token };
}

/** With `lock`, other writers to the account wait until the transaction ends, so versions commit in order. */
export async function readHead(
  db: Database,
  userId: number,
  { lock, versions = [] }: { lock: boolean; versions?: number[] },
): Promise<Head> {
  const tokens = sql<Head['tokens']>`(
    SELECT json_object_agg(version, token) FROM pushes WHERE user_id = ${userId} AND version = ANY(${versions}))`;
  const query = db.selectFrom('users').selectAll().select(tokens.as('tokens')).where('id', '=', userId);
  const user = await (lock ? query.forNoKeyUpdate() : query).executeTakeFirst();
  if (!user) throw unauthorized();
  return {
    userId,
    createdAt: user.created_at.getTime(),
    wipedAt: user.wiped_at?.getTime() ?? 0,
    wipeRepeated: user.wipe_repeated,
    version: user.version,
    token: user.token,
    tokens: user.tokens,
  };
}

/** A wipe older than the account belongs to an earlier account of that address, and has nothing here to delete. */
export const knowsLostWipe = (point: Point, head: Head): boolean =>
  point.wipedAt > head.wipedAt && point.wipedAt >= head.createdAt;

const isInHistory = (point: Point, head: Head): boolean =>
  point.wipedAt === head.wipedAt && (point.version === 0 || head.tokens?.[point.version] === point.token);

/** Reads the head for a device, or throws where the device's past is not the server's. */
export async function readHeadFor(
  db: Database,
  userId: number,
  { since, seen }: Position,
  { lock, now }: { lock: boolean; now: () => number },
): Promise<Head> {
  const points = [...(seen ? seen.split(',') : []), ...(since ? [since] : [])].map(parseCursor);
  const head = await readHead(db, userId, { lock, versions: points.map(({ version }) => version) });
  const cursor = startCursor(head.wipedAt);
  for (const point of points) {
    if (point.wipedAt < head.wipedAt) {
      throw new ProblemError({
        code: 'wiped',
        message: 'All data was deleted from this account.',
        cursor,
        agoMs: Math.max(0, now() - head.wipedAt),
        wipedAt: head.wipedAt,
        // A push that is later than the wipe, yet knows nothing of it, went to a server running on an older backup.
        repeated: head.wipeRepeated || points.some((each) => pushedAt(each) > head.wipedAt),
      });
    }
    if (knowsLostWipe(point, head)) {
      throw new ProblemError({ code: 'wipe_lost', message: 'A server backup brought deleted data back.' });
    }
    if (!isInHistory(point, head)) {
      throw new ProblemError({ code: 'restored', message: 'The server was restored from a backup.', cursor });
    }
  }
  return head;
}
