import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import {
  activateProperty,
  archiveProperty,
  createProperty,
  discardDraftProperty,
  fetchProperties,
  fetchProperty,
  restoreProperty,
  updateProperty,
} from '../services/propertiesService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const collection = 'properties';

/** @param {{status?: string, filter?: string, search?: string, landlordId?: string}} [params] */
export function useProperties(params) {
  return usePagedQuery({ queryKey: [collection, 'list'], fetchPage: fetchProperties, params });
}

/** Return each active property that a cached list or detail held when the component mounted. */
export function useCachedActiveProperties() {
  const queryClient = useQueryClient();
  const [properties] = useState(() => {
    const records = queryClient
      .getQueriesData({ queryKey: [collection] })
      .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? data ?? []);
    const activeRecords = records.filter((record) => record.status === 'active' && record.address1);
    return [...new Map(activeRecords.map((record) => [record.id, record])).values()];
  });
  return properties;
}

/** The query is disabled while `propertyId` is unset. */
export function useProperty(propertyId) {
  return useQuery({
    queryKey: [collection, propertyId],
    queryFn: () => fetchProperty(propertyId),
    enabled: Boolean(propertyId),
  });
}

export function useCreateProperty() {
  return useApiMutation({ mutationFn: createProperty, collection });
}

/** The variables are `{propertyId, ...changes}`. */
export function useUpdateProperty() {
  return useApiMutation({ mutationFn: updateProperty, collection, invalidates: ['tenancies', 'compliance'] });
}

export function useActivateProperty() {
  return useApiMutation({ mutationFn: activateProperty, collection, invalidates: ['compliance'] });
}

export function useArchiveProperty() {
  return useApiMutation({ mutationFn: archiveProperty, collection, invalidates: ['compliance'] });
}

export function useRestoreProperty() {
  return useApiMutation({ mutationFn: restoreProperty, collection, invalidates: ['compliance'] });
}

export function useDiscardDraftProperty() {
  return useApiMutation({ mutationFn: discardDraftProperty, collection });
}
