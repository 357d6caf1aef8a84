import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createExport,
  eraseApplicant,
  eraseContact,
  fetchDeletionPreview,
  fetchExport,
  fetchExports,
  fetchPrivacyContact,
  requestDeletion,
} from '../services/privacyService';
import { useApiMutation } from './useApiMutation';

const UNPERSISTED = { isPersisted: false };

export function usePrivacyContact() {
  return useQuery({ queryKey: ['privacyContact'], queryFn: fetchPrivacyContact });
}

export function useExports() {
  return useQuery({ queryKey: ['exports', 'list'], queryFn: fetchExports, meta: UNPERSISTED });
}

/** The socket event `record.updated` refreshes this query when the export is ready or has failed. */
export function useExport(exportId) {
  return useQuery({
    queryKey: ['exports', exportId],
    queryFn: () => fetchExport(exportId),
    meta: UNPERSISTED,
  });
}

export function useCreateExport() {
  return useApiMutation({ mutationFn: createExport, collection: 'exports' });
}

export function useDeletionPreview() {
  // Never cached: a deletion must be confirmed against the current preview.
  return useQuery({
    queryKey: ['deletionPreview'],
    queryFn: fetchDeletionPreview,
    gcTime: 0,
    meta: UNPERSISTED,
  });
}

/** Invalidates nothing, since the session ends with the request. */
export function useRequestDeletion() {
  return useMutation({ mutationFn: requestDeletion });
}

export function useEraseContact() {
  return useApiMutation({
    mutationFn: eraseContact,
    invalidates: ['contacts', 'propertyManagement', 'tenancies'],
  });
}

export function useEraseApplicant() {
  return useApiMutation({ mutationFn: eraseApplicant, invalidates: ['references'] });
}
