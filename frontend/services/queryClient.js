import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

const MAX_RETRY_COUNT = 1;

function removeListItems(data, isRemoved) {
  if (!data?.pages?.some((page) => page.items?.some(isRemoved))) return undefined;
  const pages = data.pages.map((page) => ({ ...page, items: page.items.filter((item) => !isRemoved(item)) }));
  return { ...data, pages };
}

/** Drop the data of `query` and, if its key is `[collection, id]`, that record's row in every paged list. */
function removeRefusedRecord(queryClient, query) {
  query.setState({ data: undefined });
  if (query.queryKey.length !== 2) return;
  const [collection, recordId] = query.queryKey;
  queryClient.setQueriesData({ queryKey: [collection] }, (data) =>
    removeListItems(data, (item) => item.id === recordId),
  );
}

/** `onForbidden` is called after each 403, because the user's role may have changed. */
export function createQueryClient({ onForbidden }) {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (error.status === 403 || error.status === 404) removeRefusedRecord(queryClient, query);
        if (error.status === 403) onForbidden();
      },
    }),
    mutationCache: new MutationCache({
      onError(error) {
        // The record on screen is out of date or no longer visible; its refetch shows which.
        if ([403, 404, 409].includes(error.status)) queryClient.invalidateQueries();
        if (error.status === 403) onForbidden();
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        retry: (failureCount, error) =>
          error.isTransient === true && error.code !== 'timeout' && failureCount < MAX_RETRY_COUNT,
        retryDelay: 300,
      },
      // An offline mutation fails at once instead of pausing unseen. Deferred writes use the offline queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
