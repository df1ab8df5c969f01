import type { App } from '@milestones/core/app';
import {
  keepPreviousData,
  replaceEqualDeep,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useApp } from './app';
import { readAhead, type ReadAhead } from './part-reads';
import type { Follows } from './read-cache';

/** False inside a screen that another covers, or in a tab that is not the open one. */
export const VisibleContext = createContext(true);

/** The same as a question to ask at any time, so that covering a screen does not render all that reads in it. */
export const IsVisibleContext = createContext((): boolean => true);

interface ReadOptions<T> {
  follows?: Follows;
  enabled?: boolean;
  /** While a new key loads, keep showing the last key's data. */
  keepPrevious?: boolean;
  /** What the screen before showed of it, which stands in until the read is done. */
  known?: UseQueryOptions<T>['placeholderData'];
}

export type Read<T> = UseQueryResult<T>;

/**
 * Reads from the app, and again after each change. A hidden screen waits until it is shown.
 * The key must hold every value that `read` depends on, and `read` must not resolve to undefined.
 */
export function useRead<T>(
  key: QueryKey,
  read: (app: App, ahead: ReadAhead) => Promise<T> | T,
  { follows = 'anything', enabled = true, keepPrevious = false, known }: ReadOptions<NoInfer<T>> = {},
): Read<T> {
  const app = useApp();
  const isVisible = use(IsVisibleContext);
  return useQuery<T>({
    queryKey: key,
    async queryFn({ client }) {
      const data = await read(app, readAhead(client, app));
      // The same object, if nothing has changed, causes no second render.
      return known ? replaceEqualDeep(known, data) : data;
    },
    meta: { follows },
    // What never changes has nothing to share with an earlier result, and comparing shapes would decode them all.
    structuralSharing: follows !== 'nothing',
    enabled: () => enabled && isVisible(),
    placeholderData: keepPrevious ? keepPreviousData : known,
  });
}

/** Like `useRead`, for a long list of facts. Each page names the cursor of the next. */
export function usePagedRead<Page extends { next: string | null }>(
  key: QueryKey,
  read: (app: App, cursor: string | null) => Promise<Page>,
): UseInfiniteQueryResult<InfiniteData<Page>> {
  const app = useApp();
  const isVisible = use(IsVisibleContext);
  return useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => read(app, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    meta: { follows: 'facts' },
    enabled: isVisible,
    placeholderData: keepPreviousData,
  });
}
