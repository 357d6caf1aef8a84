import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useRefetchOnFocus } from './useRefetchOnFocus';

/**
 * Read a `{items, nextCursor}` list. Return react-query's infinite query with `items`, all loaded rows.
 * The query key is `[...queryKey, params]`. The previous rows stay visible while new `params` load.
 *
 * @param {{queryKey: unknown[], fetchPage: (params: object) => Promise<object>, params?: object}} options
 */
export function usePagedQuery({ queryKey, fetchPage, params = {}, ...options }) {
  const query = useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam }) => fetchPage({ ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    ...(params.search && { gcTime: 60_000, meta: { isPersisted: false } }),
    ...options,
  });
  useRefetchOnFocus(query);
  return { ...query, items: query.data?.pages.flatMap((page) => page.items) ?? [] };
}
