import { SESSION_MS } from './auth/sessions';
import type { Database } from './database/tables';

/** Only frees space: every query checks expiry for itself. */
export async function cleanUp(db: Database, now: number): Promise<void> {
  for (const table of ['sign_in_codes', 'rate_limits', 'sessions'] as const) {
    await db.deleteFrom(table).where('expires_at', '<', new Date(now)).execute();
  }
  // A spent pair stays as long as a session could last on it, so that its reuse is recognised.
  await db
    .deleteFrom('tokens')
    .where('expires_at', '<', new Date(now - SESSION_MS))
    .execute();
}
