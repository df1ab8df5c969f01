import { ProblemError } from '@milestones/protocol/api/problem';
import { sql } from 'kysely';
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

/** Counts one use within a fixed window, and throws if that is one too many. */
export async function spend(context: Context, rate: Rate, subject: string | number): Promise<void> {
  const { limit, minutes, what } = RATES[rate];
  const now = context.now();
  const open = sql`rate_limits.expires_at > ${new Date(now)}`;
  const { count, expires_at } = await context.db
    .insertInto('rate_limits')
    .values({
      key: context.digest(rate, String(subject)),
      count: 1,
      expires_at: new Date(now + minutes * 60_000),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`CASE WHEN ${open} THEN rate_limits.count + 1 ELSE 1 END`,
        expires_at: sql`CASE WHEN ${open} THEN rate_limits.expires_at ELSE excluded.expires_at END`,
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (count <= limit) return;

  const retryAfterSeconds = Math.ceil((expires_at.getTime() - now) / 1000);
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

/** Gives one use back. Spending first and refunding after keeps parallel attempts within the limit. */
export async function refund(context: Context, rate: Rate, subject: string): Promise<void> {
  await context.db
    .updateTable('rate_limits')
    .set({ count: sql`count - 1` })
    .where('key', '=', context.digest(rate, subject))
    .execute();
}
