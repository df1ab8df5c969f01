import type { App } from '@milestones/core/app';
import { HOUR_MS } from '@milestones/core/time/local-time';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useApp } from './app';
import type { Follows } from './read-cache';

/** False inside a screen that another covers, or in a tab that is not the open one. */
export const VisibleContext = createContext(true);

interface ReadOptions {
  follows?: Follows;
  enabled?: boolean;
  /** While a new key loads, keep showing the last key's data. */
  keepPrevious?: boolean;
}

export type Read<T> = UseQueryResult<T>;

/**
 * Reads from the app, and again after each change. A hidden screen waits until it is shown.
 * The key must hold every value that `read` depends on, and `read` must not resolve to undefined.
 */
export function useRead<T>(
  key: QueryKey,
  read: (app: App) => Promise<T> | T,
  { follows = 'anything', enabled = true, keepPrevious = false }: ReadOptions = {},
): Read<T> {
  const app = useApp();
  return useQuery({
    queryKey: key,
    queryFn: async () => read(app),
    meta: { follows },
    enabled,
    subscribed: use(VisibleContext),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** Like `useRead`, for a long list of facts. Each page names the cursor of the next. */
export function usePagedRead<Page extends { next: string | null }>(
  key: QueryKey,
  read: (app: App, cursor: string | null) => Promise<Page>,
): UseInfiniteQueryResult<InfiniteData<Page>> {
  const app = useApp();
  return useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => read(app, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    meta: { follows: 'facts' },
    subscribed: use(VisibleContext),
    placeholderData: keepPreviousData,
    // Forgetting the pages of a hidden list would lose the user's place in it.
    gcTime: HOUR_MS,
  });
}
