import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createExternalReference,
  createReference,
  deleteReference,
  fetchReference,
  fetchReferenceProducts,
  fetchReferences,
  payForReference,
  refundReference,
} from '../services/referencingService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function useReferenceProducts() {
  return useQuery({ queryKey: ['referenceProducts'], queryFn: fetchReferenceProducts });
}

/** @param {{propertyId?: string, tenancyId?: string, search?: string}} params */
export function useReferences(params) {
  return usePagedQuery({ queryKey: ['references', 'list'], fetchPage: fetchReferences, params });
}

export function useReference(referenceId) {
  const query = useQuery({
    queryKey: ['references', referenceId],
    queryFn: () => fetchReference(referenceId),
  });
  useRefetchOnFocus(query);
  return query;
}

function useReferenceMutation(mutationFn) {
  return useApiMutation({ mutationFn, collection: 'references', invalidates: ['tenancies'] });
}

export function useCreateReference() {
  return useReferenceMutation(createReference);
}

export function useCreateExternalReference() {
  return useReferenceMutation(createExternalReference);
}

export function useDeleteReference() {
  return useReferenceMutation(deleteReference);
}

export function useRefundReference() {
  return useReferenceMutation(refundReference);
}

/** Return `submitPayment(card)`. It is not a mutation, because the mutation cache would hold `card`. */
export function usePayment(referenceId) {
  const queryClient = useQueryClient();

  return function submitPayment(card) {
    return (
      payForReference(referenceId, card)
        .then((reference) => queryClient.setQueryData(['references', referenceId], reference))
        // After an error, the refetch shows whether the charge succeeded nonetheless.
        .finally(() => {
          queryClient.invalidateQueries({ queryKey: ['references'] });
        })
    );
  };
}
