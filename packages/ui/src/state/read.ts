import type { App } from '@milestones/core/app';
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

/** The same as a question to ask at any time, so that covering a screen does not render all that reads in it. */
export const IsVisibleContext = createContext((): boolean => true);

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
  const isVisible = use(IsVisibleContext);
  return useQuery({
    queryKey: key,
    queryFn: async () => read(app),
    meta: { follows },
    // What never changes has nothing to share with an earlier result, and comparing shapes would decode them all.
    structuralSharing: follows !== 'nothing',
    enabled: () => enabled && isVisible(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

const underWay = new Set<Promise<unknown>>();

/** For the small read that each card or row makes: those begun together finish together, and are drawn at once. */
export async function together<T>(read: Promise<T>): Promise<T> {
  underWay.add(read);
  // By the next microtask, the rest have begun.
  await Promise.resolve();
  await Promise.allSettled([...underWay]);
  underWay.delete(read);
  return read;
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
