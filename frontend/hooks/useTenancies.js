import { useQuery } from '@tanstack/react-query';

import {
  correctTenant,
  createTenancy,
  fetchDepositCap,
  fetchTenancies,
  fetchTenancy,
  fetchTenancyEvents,
  postTenancyAction,
  resendTenantInvite,
  updateTenancy,
} from '../services/tenanciesService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const HISTORY_PAGE_SIZE = 6;

/** @param {{propertyId?: string, status?: string}} [params] */
export function useTenancies(params) {
  return usePagedQuery({ queryKey: ['tenancies', 'list'], fetchPage: fetchTenancies, params });
}

export function useTenancy(tenancyId) {
  const query = useQuery({ queryKey: ['tenancies', tenancyId], queryFn: () => fetchTenancy(tenancyId) });
  useRefetchOnFocus(query);
  return query;
}

export function useTenancyEvents(tenancyId) {
  return usePagedQuery({
    queryKey: ['tenancies', tenancyId, 'events'],
    fetchPage: (params) => fetchTenancyEvents(tenancyId, params),
    params: { limit: HISTORY_PAGE_SIZE },
  });
}

/** @param {{nation: string, rentPence: ?number, rentPeriod: string, isAlreadySigned: boolean}} params */
export function useDepositCap(params) {
  return useQuery({
    queryKey: ['depositCap', params],
    queryFn: () => fetchDepositCap(params),
    enabled: params.rentPence > 0,
    staleTime: Infinity,
    gcTime: 60_000,
    meta: { isPersisted: false },
  });
}

function useTenancyMutation(mutationFn) {
  return useApiMutation({
    mutationFn,
    collection: 'tenancies',
    invalidates: ['properties', 'agreements', 'documents', 'references', 'rentNotices'],
  });
}

export function useCreateTenancy() {
  return useTenancyMutation(createTenancy);
}

export function useUpdateTenancy(tenancyId) {
  return useTenancyMutation((changes) => updateTenancy(tenancyId, changes));
}

/** `action` is one of those of `postTenancyAction`; the mutation takes its body. */
export function useTenancyAction(tenancyId, action) {
  return useTenancyMutation((body) => postTenancyAction(tenancyId, action, body));
}

export function useCorrectTenant(tenancyId, contactId) {
  return useTenancyMutation((changes) => correctTenant(tenancyId, contactId, changes));
}

export function useResendTenantInvite(tenancyId) {
  return useTenancyMutation((contactId) => resendTenantInvite(tenancyId, contactId));
}
