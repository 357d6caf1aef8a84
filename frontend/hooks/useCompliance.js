import { useQuery } from '@tanstack/react-query';

import {
  createCertificate,
  fetchCertificates,
  fetchDepositProtection,
  fetchMoveInChecklist,
  fetchPropertyCertificates,
  sendCertificate,
  updateMoveInChecklist,
} from '../services/complianceService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';

// These keys sit under their parent records, whose mutations therefore refresh them.

export function useCertificates(params) {
  return usePagedQuery({ queryKey: ['certificates', 'list'], fetchPage: fetchCertificates, params });
}

export function usePropertyCertificates(propertyId) {
  const query = useQuery({
    queryKey: ['properties', propertyId, 'certificates'],
    queryFn: () => fetchPropertyCertificates(propertyId),
  });
  useRefetchOnFocus(query);
  return query;
}

export function useCreateCertificate(propertyId) {
  return useApiMutation({
    mutationFn: (body) => createCertificate(propertyId, body),
    invalidates: ['properties', 'certificates', 'documents', 'tenancies'],
  });
}

export function useMoveInChecklist(tenancyId) {
  const query = useQuery({
    queryKey: ['tenancies', tenancyId, 'moveIn'],
    queryFn: () => fetchMoveInChecklist(tenancyId),
  });
  useRefetchOnFocus(query);
  return query;
}

export function useUpdateMoveInChecklist(tenancyId) {
  return useApiMutation({
    mutationFn: (changes) => updateMoveInChecklist(tenancyId, changes),
    invalidates: ['tenancies'],
  });
}

export function useSendCertificate(tenancyId) {
  return useApiMutation({
    mutationFn: (kind) => sendCertificate(tenancyId, kind),
    invalidates: ['tenancies', 'documents'],
  });
}

export function useDepositProtection(tenancyId) {
  return useQuery({
    queryKey: ['tenancies', tenancyId, 'depositProtection'],
    queryFn: () => fetchDepositProtection(tenancyId),
  });
}
