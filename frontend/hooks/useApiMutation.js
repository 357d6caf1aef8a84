import { useMutation, useQueryClient } from '@tanstack/react-query';

/**
 * `useMutation` that refreshes the cache after it succeeds.
 *
 * @param {object} options react-query's mutation options, and:
 * @param {string} [options.collection] The result is stored as the query `[collection, result.id]`.
 * @param {string[]} [options.invalidates] Other collections that change. `collection` and the dashboard's
 *   queries are always invalidated.
 */
export function useApiMutation({ collection, invalidates = [], onSuccess, ...options }) {
  const queryClient = useQueryClient();
  const staleCollections = [collection, ...invalidates, 'dashboard', 'tasks'];

  return useMutation({
    ...options,
    onSuccess(result, ...rest) {
      if (collection && result?.id) queryClient.setQueryData([collection, result.id], result);
      queryClient.invalidateQueries({ predicate: ({ queryKey }) => staleCollections.includes(queryKey[0]) });
      return onSuccess?.(result, ...rest);
    },
  });
}
