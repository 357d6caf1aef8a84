import { useQuery } from '@tanstack/react-query';

import {
  createComment,
  discardInspection,
  fetchBaselines,
  fetchInspection,
  fetchInspections,
  raiseRepair,
  shareReport,
} from '../services/inspectionsService';
import { useApiMutation } from './useApiMutation';
import { COLLECTION, applyEntries, isCreation, useInspectionEntries } from './useInspectionQueue';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';

// Bounds the share of the stored query cache that baselines take.
const STORED_BASELINE_COUNT = 15;

export function useInspections(params) {
  return usePagedQuery({ queryKey: [COLLECTION, 'list'], fetchPage: fetchInspections, params });
}

/** Return the `query`, the queue's `entries` for it, and the `inspection` with those applied. */
export function useInspection(inspectionId) {
  const entries = useInspectionEntries(inspectionId);
  const query = useQuery({
    queryKey: [COLLECTION, inspectionId],
    queryFn: () => fetchInspection(inspectionId),
    enabled: !entries.some(isCreation),
  });
  useRefetchOnFocus(query);
  return { query, entries, inspection: applyEntries(query.data, entries) };
}

/**
 * Return the last inspection of each type at `propertyId`, and whether that is known. Without
 * `propertyId` it only stores those of the properties that were inspected longest ago, for offline use.
 */
export function useBaselines(propertyId) {
  const storedQuery = useQuery({
    queryKey: [COLLECTION, 'baselines', 'oldest'],
    queryFn: () => fetchBaselines({ limit: STORED_BASELINE_COUNT }),
  });
  const propertyQuery = useQuery({
    queryKey: [COLLECTION, 'baselines', propertyId],
    queryFn: () => fetchBaselines({ propertyId }),
    enabled: Boolean(propertyId),
  });
  const page = propertyQuery.data ?? storedQuery.data;
  return {
    baselines: page?.items.filter((baseline) => baseline.propertyId === propertyId) ?? [],
    isComplete: page?.nextCursor === null,
    isLoading: propertyQuery.isLoading,
  };
}

export function useDiscardInspection(inspectionId) {
  return useApiMutation({ mutationFn: () => discardInspection(inspectionId), collection: COLLECTION });
}

export function useShareReport(inspectionId) {
  return useApiMutation({
    mutationFn: (body) => shareReport(inspectionId, body),
    collection: COLLECTION,
    invalidates: ['documents'],
  });
}

export function useAddReportComment(inspectionId) {
  return useApiMutation({
    mutationFn: (body) => createComment(inspectionId, body),
    invalidates: [COLLECTION],
  });
}

/** The mutation takes the item's id. */
export function useRaiseRepair(inspectionId) {
  return useApiMutation({
    mutationFn: (itemId) => raiseRepair(inspectionId, itemId),
    collection: COLLECTION,
    invalidates: ['maintenanceRequests'],
  });
}
