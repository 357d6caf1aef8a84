import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useToast } from '../contexts/ToastContext';

/**
 * `useMutation` that refreshes the cache after it succeeds. Starting it dismisses an earlier error's toast.
 *
 * @param {object} options react-query's mutation options, and:
 * @param {string} [options.collection] The result is stored as the query `[collection, result.id]`.
 * @param {string[]} [options.invalidates] Other collections that change. `collection` and the dashboard's
 *   queries are always invalidated.
 */
export function useApiMutation({ collection, invalidates = [], onMutate, onSuccess, ...options }) {
  const queryClient = useQueryClient();
  const { dismissErrorToast } = useToast();
  const staleCollections = [collection, ...invalidates, 'dashboard', 'tasks'];

  return useMutation({
    ...options,
    onMutate(...parameters) {
      dismissErrorToast();
      return onMutate?.(...parameters);
    },
    onSuccess(result, ...rest) {
      if (collection && result?.id) queryClient.setQueryData([collection, result.id], result);
      queryClient.invalidateQueries({ predicate: ({ queryKey }) => staleCollections.includes(queryKey[0]) });
      return onSuccess?.(result, ...rest);
    },
  });
}
