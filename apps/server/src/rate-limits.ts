import { ProblemError } from '@milestones/protocol/api/problem';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from './context';

const RATES = {
  // A mobile network puts many people behind one IP address.
  codesByClient: { limit: 300, minutes: 60, what: 'codes were requested from this network' },
  guessesByClient: { limit: 1000, minutes: 60, what: 'codes were tried from this network' },
  codesByEmail: { limit: 10, minutes: 60, what: 'codes were sent to this address' },
  // Outlives the codes, so that asking for a new one buys a guesser nothing.
  failuresByEmail: { limit: 20, minutes: 24 * 60, what: 'wrong codes were entered for this address' },
  refreshesBySession: { limit: 60, minutes: 60, what: 'tokens were refreshed' },
  // A million fixes go up in 5,000 requests.
  requestsByUser: { limit: 20_000, minutes: 10, what: 'requests came from this account' },
} as const;

type Rate = keyof typeof RATES;

const inWords = new Intl.RelativeTimeFormat('en');

/**
 * Counts one use within a fixed window, and throws if that is one too many. `subject` is a query for at most one row,
 * whose `key` is charged and which is given back. Finding it and counting it take one trip to the database.
 */
export async function spendFor<Row>(
  context: Context,
  rate: Rate,
  subject: RawBuilder<Row>,
): Promise<Row | undefined> {
  const { limit, minutes, what } = RATES[rate];
  const now = context.now();
  const open = sql`held.expires_at > ${new Date(now)}`;
  const { rows } = await sql<Row & { count: number; expires_at: Date }>`
    WITH subject AS (${subject}), counted AS (
      INSERT INTO rate_limits AS held SELECT key, 1, ${new Date(now + minutes * 60_000)} FROM subject
      ON CONFLICT (key) DO UPDATE SET
        count = CASE WHEN ${open} THEN held.count + 1 ELSE 1 END,
        expires_at = CASE WHEN ${open} THEN held.expires_at ELSE excluded.expires_at END
      RETURNING count, expires_at
    )
    SELECT * FROM subject, counted`.execute(context.db);
  const row = rows.at(0);
  if (!row || row.count <= limit) return row;

  const retryAfterSeconds = Math.ceil((row.expires_at.getTime() - now) / 1000);
  const wait =
    retryAfterSeconds > 3600
      ? inWords.format(Math.ceil(retryAfterSeconds / 3600), 'hour')
      : inWords.format(Math.ceil(retryAfterSeconds / 60), 'minute');
  throw new ProblemError({
    code: 'rate_limited',
    message: `Too many ${what}. Try again ${wait}.`,
    retryAfterSeconds,
  });
}

export async function spend(context: Context, rate: Rate, subject: string | number): Promise<void> {
  await spendFor(context, rate, sql`SELECT ${context.digest(rate, String(subject))}::bytea AS key`);
}

/** Gives one use back. Spending first and refunding after keeps parallel attempts within the limit. */
export async function refund(context: Context, rate: Rate, subject: string): Promise<void> {
  await context.db
    .updateTable('rate_limits')
    .set({ count: sql`count - 1` })
    .where('key', '=', context.digest(rate, subject))
    .execute();
}
