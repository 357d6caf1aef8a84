import { skipToken, useQuery } from '@tanstack/react-query';

import { createEvidencePack, fetchEvidencePack } from '../services/evidenceService';
import { useApiMutation } from './useApiMutation';

export function useCreateEvidencePack() {
  return useApiMutation({ mutationFn: createEvidencePack, collection: 'evidencePacks' });
}

/** The socket event `record.updated` refreshes this query when the PDF is ready. */
export function useEvidencePack(packId) {
  return useQuery({
    queryKey: ['evidencePacks', packId],
    queryFn: packId ? () => fetchEvidencePack(packId) : skipToken,
    meta: { isPersisted: false },
  });
}
