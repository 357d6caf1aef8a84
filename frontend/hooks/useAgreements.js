import { useQuery } from '@tanstack/react-query';

import {
  createAgreement,
  fetchAgreement,
  fetchAgreements,
  postAgreementAction,
  updateAgreement,
} from '../services/agreementsService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** @param {{tenancyId?: string, status?: string[], limit?: number}} params */
export function useAgreements(params) {
  return usePagedQuery({ queryKey: ['agreements', 'list'], fetchPage: fetchAgreements, params });
}

/** Return the query with `agreement`, the tenancy's newest, if it has one. */
export function useLatestAgreement(tenancyId) {
  const query = useAgreements({ tenancyId, limit: 1 });
  return { ...query, agreement: query.items[0] };
}

export function useAgreement(agreementId) {
  const query = useQuery({
    queryKey: ['agreements', agreementId],
    queryFn: () => fetchAgreement(agreementId),
    enabled: Boolean(agreementId),
  });
  useRefetchOnFocus(query);
  return query;
}

function useAgreementMutation(mutationFn) {
  return useApiMutation({
    mutationFn,
    collection: 'agreements',
    invalidates: ['tenancies', 'properties', 'documents'],
  });
}

/** The mutation takes the options. It edits `agreementId`, or without one creates a draft. */
export function useSaveAgreement(tenancyId, agreementId) {
  return useAgreementMutation((options) =>
    agreementId ? updateAgreement(agreementId, options) : createAgreement({ tenancyId, ...options }),
  );
}

/** `action` is one of those of `postAgreementAction`; the mutation takes its body. */
export function useAgreementAction(agreementId, action) {
  return useAgreementMutation((body) => postAgreementAction(agreementId, action, body));
}
