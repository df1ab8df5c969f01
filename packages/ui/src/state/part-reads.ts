/** Each card or row reads its own picture. Drawn as they come, one by one, they would cost a frame each. */
import type { App } from '@milestones/core/app';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** The arguments of a part's `useRead`. */
export type PartRead<T> = [key: QueryKey, read: (app: App) => Promise<T>];

/** Lets a screen's read make those of its parts too, so that they are drawn with it. */
export type ReadAhead = (parts: PartRead<unknown>[]) => Promise<void>;

/** A picture may need the photo library, for which no screen should be kept waiting. */
const PATIENCE_MS = 100;

export function readAhead(client: QueryClient, app: App): ReadAhead {
  const prefetch = ([queryKey, read]: PartRead<unknown>): Promise<void> =>
    client.prefetchQuery({ queryKey, queryFn: () => read(app), meta: { follows: 'anything' } });
  return (parts) =>
    new Promise((resolve) => {
      setTimeout(resolve, PATIENCE_MS);
      void Promise.all(parts.map(prefetch)).then(() => resolve());
    });
}

let beginning: Promise<unknown>[] = [];

/** Reads that begin together finish together. */
export async function together<T>(read: Promise<T>): Promise<T> {
  const batch = beginning;
  batch.push(read);
  await Promise.resolve();
  if (beginning === batch) beginning = [];
  await Promise.allSettled(batch);
  return read;
}
