import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { XLSX_MIME } from '../data/fileLimits';
import { downloadResource } from '../services/filesService';
import {
  chooseColumn,
  chooseDefaultLandlord,
  confirmImport,
  fetchImport,
  fetchImports,
  inviteImported,
} from '../services/importsService';
import { useApiMutation } from './useApiMutation';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useRunAction } from './useRunAction';

const RECENT_IMPORT_COUNT = 5;
const IMPORTED_COLLECTIONS = ['properties', 'tenancies', 'contacts', 'certificates', 'dashboard', 'tasks'];
// The server deletes an import sooner than the stored cache expires.
const UNPERSISTED = { meta: { isPersisted: false } };

export function useRecentImports() {
  const query = useQuery({
    ...UNPERSISTED,
    queryKey: ['imports', 'list'],
    queryFn: () => fetchImports({ limit: RECENT_IMPORT_COUNT }),
  });
  useRefetchOnFocus(query);
  return query;
}

/** The socket event `record.updated` refreshes this query as its jobs advance. */
export function useImport(importId) {
  const queryClient = useQueryClient();
  const query = useQuery({
    ...UNPERSISTED,
    queryKey: ['imports', importId],
    queryFn: () => fetchImport(importId),
  });
  const isCompleted = query.data?.status === 'completed';

  useEffect(() => {
    if (!isCompleted) return;
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => IMPORTED_COLLECTIONS.includes(queryKey[0]),
    });
  }, [isCompleted, queryClient]);

  return query;
}

export function useChooseColumn() {
  return useApiMutation({ mutationFn: chooseColumn, collection: 'imports' });
}

export function useChooseDefaultLandlord() {
  return useApiMutation({ mutationFn: chooseDefaultLandlord, collection: 'imports' });
}

export function useConfirmImport() {
  return useApiMutation({ mutationFn: confirmImport, collection: 'imports' });
}

export function useInviteImported() {
  return useApiMutation({ mutationFn: inviteImported, collection: 'imports', invalidates: ['invites'] });
}

/** Each function downloads a workbook and opens the share sheet, and reports a failure in a toast. */
export function useWorkbookSharing() {
  const { localFiles, sharing } = useAdapters();
  const runAction = useRunAction();
  const { mutateAsync, isPending } = useMutation({
    async mutationFn({ path, name }) {
      const target = { area: 'cache', id: randomUUID(), name, mime: XLSX_MIME };
      await downloadResource(localFiles, { path, target });
      await sharing.shareFile(target);
    },
  });
  const shareWorkbook = (path, name) => runAction(() => mutateAsync({ path, name }));

  return {
    isPending,
    shareTemplate: () => shareWorkbook('/portfolio/template', 'Fanlight template.xlsx'),
    shareExport: () => shareWorkbook('/portfolio/export', 'Fanlight portfolio.xlsx'),
    shareRejectedRows: (importId) => shareWorkbook(`/imports/${importId}/rejected-rows`, 'Rows to fix.xlsx'),
  };
}
