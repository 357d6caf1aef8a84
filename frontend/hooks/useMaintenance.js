import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAuth } from '../contexts/AuthContext';
import { REPAIR_CATEGORIES } from '../data/repairCategories';
import {
  REPAIRS_PATH,
  fetchAssignees,
  fetchRepair,
  fetchRepairs,
  fetchReportableHomes,
  postRepairAction,
  updateRepair,
} from '../services/maintenanceService';
import { createUploadReference } from '../services/offlineQueue/uploadReferences';
import { toAudienceBody } from '../utils/repairSchemas';
import { useApiMutation } from './useApiMutation';
import { useOfflineQueue, useQueueEntries } from './useOfflineQueue';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const COLLECTION = 'maintenanceRequests';
const REPORT_KIND = 'maintenanceRequest';
const COMMENT_KIND = 'maintenanceComment';

const getRecordKey = (requestId) => `maintenanceRequest:${requestId}`;

function omitArrivedEntries(entries, records) {
  return entries.filter((entry) => !records.some(({ id }) => id === entry.body.id));
}

export function useRepairs(params) {
  return usePagedQuery({ queryKey: [COLLECTION, 'list'], fetchPage: fetchRepairs, params });
}

/** Return the queued reports, of `propertyId` if it is given, that are not among `repairs` yet. */
export function useQueuedReports(repairs, propertyId) {
  const entries = omitArrivedEntries(useQueueEntries({ kind: REPORT_KIND }), repairs);
  return entries.filter(({ body }) => !propertyId || body.propertyId === propertyId);
}

/** Return the `query` of a request and, while it has not reached the server, its `queuedReport`. */
export function useRepair(requestId) {
  const [queuedReport] = useQueueEntries({ kind: REPORT_KIND, recordKey: getRecordKey(requestId) });
  const query = useQuery({
    queryKey: [COLLECTION, requestId],
    queryFn: () => fetchRepair(requestId),
    enabled: !queuedReport,
  });
  useRefetchOnFocus(query);
  return { query, queuedReport };
}

export function useQueuedComments(repair) {
  const entries = useQueueEntries({ kind: COMMENT_KIND, recordKey: getRecordKey(repair.id) });
  return omitArrivedEntries(entries, repair.comments);
}

export function useAssignees(requestId) {
  return useQuery({
    queryKey: [COLLECTION, requestId, 'assignees'],
    queryFn: () => fetchAssignees(requestId),
  });
}

/** A tenant's homes, with their emergency numbers. Available offline once it has loaded. */
export function useReportableHomes() {
  const { user, scopeKey } = useAuth();
  return useQuery({
    queryKey: ['tenancies', 'maintenanceHomes', 'list'],
    queryFn: () => fetchReportableHomes(scopeKey),
    enabled: user.role === 'tenant',
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

/** Return `reportRepair(values)`, which queues the values of `reportSchema` and resolves to the new id. */
export function useReportRepair() {
  const { enqueue } = useOfflineQueue();

  return async ({ home, audience, photos, ...fields }) => {
    const id = randomUUID();
    await enqueue({
      kind: REPORT_KIND,
      recordKey: getRecordKey(id),
      title: `${REPAIR_CATEGORIES[fields.category].label} repair at ${home.address1}`,
      method: 'POST',
      path: REPAIRS_PATH,
      body: {
        ...fields,
        ...toAudienceBody(audience),
        id,
        propertyId: home.id,
        photoFileIds: photos.map(createUploadReference),
      },
      preview: { address1: home.address1 },
      responseQueryKey: [COLLECTION, id],
      staleQueryKeys: [[COLLECTION, 'list'], ['dashboard'], ['tasks']],
    });
    return id;
  };
}

/** Return `addComment({body, isInternal})`, which queues a comment on `repair`. */
export function useAddComment(repair) {
  const { enqueue } = useOfflineQueue();

  return (comment) =>
    enqueue({
      kind: COMMENT_KIND,
      recordKey: getRecordKey(repair.id),
      title: `Comment on a repair at ${repair.address1}`,
      method: 'POST',
      path: `${REPAIRS_PATH}/${repair.id}/comments`,
      body: { ...comment, id: randomUUID() },
      staleQueryKeys: [[COLLECTION, repair.id]],
    });
}

/** The mutation takes `{action, ...body}`. */
export function useRepairAction(requestId) {
  return useApiMutation({
    mutationFn: ({ action, ...body }) => postRepairAction(requestId, action, body),
    collection: COLLECTION,
  });
}

export function useUpdateRepair(requestId) {
  return useApiMutation({
    mutationFn: (changes) => updateRepair(requestId, changes),
    collection: COLLECTION,
  });
}
