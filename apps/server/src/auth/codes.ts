import { randomInt } from 'node:crypto';
import { API_LIMITS } from '@milestones/protocol/api/limits';
import { ProblemError } from '@milestones/protocol/api/problem';
import { sql } from 'kysely';
import type { Context } from '../context';
import { refund, spend } from '../rate-limits';

/** Never looks at the accounts, so neither its reply nor its timing shows whether the address has one. */
export async function sendCode(context: Context, email: string): Promise<void> {
  await spend(context, 'codesByEmail', email);
  const code = String(randomInt(10 ** API_LIMITS.codeDigits)).padStart(API_LIMITS.codeDigits, '0');
  const fresh = {
    code_hash: context.digest('code', email, code),
    tries: 0,
    expires_at: new Date(context.now() + API_LIMITS.codeMinutes * 60_000),
  };
  await context.db
    .insertInto('sign_in_codes')
    .values({ email_hash: context.digest('email', email), ...fresh })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(fresh))
    .execute();
  try {
    await context.mailer.sendCode(email, code);
  } catch (error) {
    // Trying again and again through an outage must not lock the user out once it ends.
    await refund(context, 'codesByEmail', email);
    throw error;
  }
}

/** Uses the code up, or throws. The try is counted before it is judged, so parallel guesses gain nothing. */
export async function redeemCode(context: Context, email: string, code: string): Promise<void> {
  await spend(context, 'failuresByEmail', email);
  const emailHash = context.digest('email', email);
  const allowed = await context.db
    .updateTable('sign_in_codes')
    .set({ tries: sql`tries + 1` })
    .where('email_hash', '=', emailHash)
    .where('tries', '<', API_LIMITS.codeTries)
    .where('expires_at', '>', new Date(context.now()))
    .returning('tries')
    .executeTakeFirst();
  const redeemed =
    allowed &&
    (await context.db
      .deleteFrom('sign_in_codes')
      .where('email_hash', '=', emailHash)
      .where('code_hash', '=', context.digest('code', email, code))
      .returning('tries')
      .executeTakeFirst());
  // Only a guess that could have been right counts against the address.
  if (redeemed || !allowed) await refund(context, 'failuresByEmail', email);
  if (redeemed) return;
  const message = allowed
    ? 'That code is not right. Check the newest message.'
    : 'That code no longer works. Ask for a new one.';
  throw new ProblemError({ code: 'wrong_code', message });
}
