import { oneAtATime } from '../one-at-a-time';
import type { Ledger } from './ledger';

/**
 * Keeps something outside the database in step with it. Runs of `update` never overlap, and the changes that arrive
 * during one share the next. Returns a function that stops it.
 */
export function follow(ledger: Ledger, update: (erased: boolean) => Promise<void>): () => void {
  let waiting: { erased: boolean } | null = null;
  const run = oneAtATime((changes: { erased: boolean }) => {
    waiting = null;
    return update(changes.erased);
  });

  return ledger.subscribe(async ({ erased }) => {
    if (waiting) waiting.erased ||= erased;
    else await run((waiting = { erased }));
  });
}
