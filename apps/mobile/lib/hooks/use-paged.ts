import { SECOND_MS, type Page } from '@fdm/contract';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { KEPT_OFFLINE } from '@/lib/api/cache';

/** A refresh fetches every loaded page again, so a list scrolled further than this stops refreshing itself. */
const MAX_POLLED_PAGES = 4;

export interface Paged<Reply extends Page<unknown>> {
  query: UseInfiniteQueryResult<InfiniteData<Reply>>;
  items: Reply['items'][number][];
  /** The page that carries the counts. */
  first: Reply | undefined;
}

interface Options<Reply> {
  /** Lists that share the first two parts stand in for each other while a search loads. */
  key: readonly [string, string, ...unknown[]];
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Reply>;
  /** A search is not worth saving for the offline console. */
  searching?: boolean;
  everyMs?: (first: Reply | undefined) => number;
}

/** An endless list that keeps itself up to date while its screen is in front. */
export function usePaged<Reply extends Page<{ id: string }>>({
  key,
  fetchPage,
  searching = false,
  everyMs = () => 15 * SECOND_MS,
}: Options<Reply>): Paged<Reply> {
  const query = useInfiniteQuery<Reply, Error, InfiniteData<Reply>, typeof key, string | null>({
    ...(!searching && KEPT_OFFLINE),
    queryKey: key,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    // Not `undefined`, which the saved cache's JSON would bring back as something else.
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: (earlier, from) =>
      from?.queryKey[0] === key[0] && from.queryKey[1] === key[1] ? earlier : undefined,
    refetchInterval: ({ state: { data } }) =>
      (data?.pages.length ?? 0) <= MAX_POLLED_PAGES && everyMs(data?.pages[0]),
    subscribed: useIsFocused(),
  });
  const pages = query.data?.pages;
  // A phone that is renamed between two pages can come in both.
  const items = useMemo(
    () => [...new Map(pages?.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
    [pages],
  );
  return { query, items, first: pages?.[0] };
}
