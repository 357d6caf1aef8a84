import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import {
  cancelRentChange,
  fetchRentHistory,
  fetchRentNotice,
  fetchRentNoticeDefaults,
  fetchRentNotices,
  postRentNoticeAction,
  previewRentNotice,
  recordRentChange,
  serveRentNotice,
  validateRentNotice,
} from '../services/rentNoticesService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';

// An answer that depends on today's date is never shown from an earlier visit.
const UNCACHED = { gcTime: 0, meta: { isPersisted: false } };
const RELATED_COLLECTIONS = ['tenancies', 'properties', 'documents'];

export function useOpenRentNotices() {
  const params = { isOpen: true };
  return usePagedQuery({ queryKey: ['rentNotices', 'list'], fetchPage: fetchRentNotices, params });
}

export function useRentNotice(noticeId) {
  const query = useQuery({ queryKey: ['rentNotices', noticeId], queryFn: () => fetchRentNotice(noticeId) });
  useRefetchOnFocus(query);
  return query;
}

export function useRentHistory(tenancyId) {
  const query = useQuery({
    queryKey: ['rentNotices', 'history', tenancyId],
    queryFn: () => fetchRentHistory(tenancyId),
  });
  useRefetchOnFocus(query);
  return query;
}

export function useRentNoticeDefaults(tenancyId) {
  return useQuery({
    queryKey: ['rentNoticeDefaults', tenancyId],
    queryFn: () => fetchRentNoticeDefaults(tenancyId),
    ...UNCACHED,
  });
}

/** Follows `proposal`. While `isPlaceholderData`, `data` describes the previous proposal. */
export function useRentNoticeAssessment(proposal, isEnabled) {
  return useQuery({
    queryKey: ['rentNoticeAssessment', proposal],
    queryFn: () => validateRentNotice(proposal),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    ...UNCACHED,
  });
}

export function useValidateRentNotice() {
  return useMutation({ mutationFn: validateRentNotice });
}

export function usePreviewRentNotice() {
  return useMutation({ mutationFn: previewRentNotice });
}

function useRentNoticeMutation(mutationFn) {
  return useApiMutation({ mutationFn, collection: 'rentNotices', invalidates: RELATED_COLLECTIONS });
}

export function useServeRentNotice() {
  return useRentNoticeMutation(serveRentNotice);
}

/** `action` is one of those of `postRentNoticeAction`; the mutation takes its body. */
export function useRentNoticeAction(noticeId, action) {
  return useRentNoticeMutation((body) => postRentNoticeAction(noticeId, action, body));
}

export function useRecordRentChange(tenancyId) {
  return useRentNoticeMutation((change) => recordRentChange(tenancyId, change));
}

export function useCancelRentChange(tenancyId) {
  return useRentNoticeMutation(() => cancelRentChange(tenancyId));
}
