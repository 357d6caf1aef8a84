import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { useToast } from '../contexts/ToastContext';
import { createDraftStore } from '../services/formDrafts';

/**
 * The wizard's `{stepKey, values}` for `propertyId`, kept on this device until the terms are complete
 * enough for the server. `saveDraft(null)` removes it.
 */
export function useTenancyDraft(propertyId) {
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const { readDraft, writeDraft, removeDraft } = createDraftStore(
    useAuth().scopeKey,
    `tenancy/${propertyId}`,
  );
  const queryKey = ['tenancyDrafts', propertyId];
  const draftQuery = useQuery({
    queryKey,
    queryFn: readDraft,
    networkMode: 'always',
    staleTime: Infinity,
    meta: { isPersisted: false },
  });

  function saveDraft(draft) {
    queryClient.setQueryData(queryKey, draft);
    return (draft ? writeDraft(draft) : removeDraft()).catch(() =>
      showToast('We couldn’t keep a draft on this phone. Finish before you close Fanlight.', 'warning'),
    );
  }

  return { draftQuery, saveDraft };
}
