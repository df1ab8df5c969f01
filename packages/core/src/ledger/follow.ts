import { oneAtATime } from '../one-at-a-time';
import type { Ledger } from './ledger';

export interface Changes {
  erased: boolean;
  /** Nothing but fixes changed, so settings, names and photos that were read before still hold. */
  onlyFixes: boolean;
}

/**
 * Keeps something outside the database in step with it. Runs of `update` never overlap, and the changes that arrive
 * during one share the next. Returns a function that stops it.
 */
export function follow(ledger: Ledger, update: (changes: Changes) => Promise<void>): () => void {
  let waiting: Changes | null = null;
  const run = oneAtATime((changes: Changes) => {
    waiting = null;
    return update(changes);
  });

  return ledger.subscribe(async ({ facts, marks, erased }) => {
    const onlyFixes = facts && marks.size === 0 && !erased;
    if (!waiting) return run((waiting = { erased, onlyFixes }));
    waiting.erased ||= erased;
    waiting.onlyFixes &&= onlyFixes;
  });
}
