import type { Journal } from '../journal';

/**
 * Keeps something outside the database in step with it: `update` runs after every change and whenever the app
 * comes forward. Runs never overlap, and the changes that arrive during one share the next.
 * Returns a function that stops it.
 */
export function follow({ ledger, ports }: Journal, update: (erased: boolean) => Promise<void>): () => void {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  let erased = false;

  const unsubscribe = ledger.subscribe((change) => {
    erased ||= change.erased;
    // The listener that queued the run answers for it, so a failure is reported once.
    if (next) return;
    next = running.then(() => {
      const afterErasing = erased;
      next = null;
      erased = false;
      return update(afterErasing);
    });
    running = next.catch(() => undefined);
    return next;
  });
  const stopWatching = ports.system.onForegroundChange((foreground) => {
    if (foreground) ledger.announce();
  });

  return () => {
    unsubscribe();
    stopWatching();
  };
}
