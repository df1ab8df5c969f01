import type { Ledger } from '@milestones/core/ledger/ledger';
import type { ErrorReports } from '@milestones/core/ports/error-reports';
import type { System } from '@milestones/core/ports/system';
import { notifyManager, QueryCache, QueryClient, type Query } from '@tanstack/react-query';

/** What makes a read stale: any change or a return to the app, only a change of facts, or nothing. */
export type Follows = 'anything' | 'facts' | 'nothing';

export function createReadCache(errors: ErrorReports): QueryClient {
  // Its own timer would let a frame go by between a read's end and its drawing.
  notifyManager.setScheduler(queueMicrotask);
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => errors.report(error) }),
    defaultOptions: {
      // Everything is read from the device, so neither the network nor the passing of time matters.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, refetchOnWindowFocus: false },
    },
  });
}

/** Once a screen is on show again, reads whatever went stale while it was hidden. */
export function catchUp(client: QueryClient): void {
  void client.refetchQueries(
    { type: 'active', predicate: (query) => query.isStaleByTime(Infinity) },
    { cancelRefetch: false },
  );
}

/** Marks reads stale as things change. Only those on show are read again at once. Returns a function that stops. */
export function followChanges(
  client: QueryClient,
  ledger: Pick<Ledger, 'subscribe'>,
  system: Pick<System, 'isForeground' | 'onForegroundChange'>,
): () => void {
  const cache = client.getQueryCache();
  // A read under way may have missed the change. It is left to finish, so that a stream of changes cannot
  // keep a screen loading for ever, and is then repeated once.
  const overtaken = new WeakSet();

  function invalidate(matches: (query: Query) => boolean): void {
    const stale = new Set(cache.getAll().filter(matches));
    for (const query of stale) {
      if (query.state.fetchStatus === 'idle') continue;
      overtaken.add(query);
      stale.delete(query);
    }
    void client.invalidateQueries({
      predicate: (query) => stale.has(query),
      refetchType: system.isForeground() ? 'active' : 'none',
    });
  }

  const stops = [
    ledger.subscribe(({ facts, erased }) => {
      // What was erased must not show again, even for the moment that a hidden screen takes to catch up.
      if (erased) void client.resetQueries({ type: 'inactive' });
      invalidate(({ meta }) => meta?.follows === 'anything' || (facts && meta?.follows === 'facts'));
    }),
    system.onForegroundChange((foreground) => {
      if (foreground) invalidate(({ meta, state }) => meta?.follows === 'anything' || state.isInvalidated);
    }),
    cache.subscribe(({ query }) => {
      if (query.state.fetchStatus === 'idle' && overtaken.delete(query))
        invalidate((other) => other === query);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
