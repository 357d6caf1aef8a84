import { useEffect, useEffectEvent } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { useToast } from '../contexts/ToastContext';
import { createDraftStore } from '../services/formDrafts';

/**
 * Store the values of the react-hook-form `form` after each change, and restore them on mount.
 * The draft is removed by `form.reset()` or by the returned `removeDraft`.
 */
export function useFormDraft(draftKey, form) {
  const { scopeKey } = useAuth();
  const { showToast } = useToast();
  const { subscribe, reset, getValues } = form;

  const reportFailure = useEffectEvent(() =>
    showToast('We couldn’t keep a draft on this phone. Send it before you close Fanlight.', 'warning'),
  );

  useEffect(() => {
    const { readDraft, writeDraft, removeDraft } = createDraftStore(scopeKey, draftKey);
    const initialJson = JSON.stringify(getValues());
    let isMounted = true;
    let hasReportedFailure = false;

    function handleFailure() {
      if (!hasReportedFailure) reportFailure();
      hasReportedFailure = true;
    }

    function restoreDraft(draft) {
      const isUnchanged = JSON.stringify(getValues()) === initialJson;
      if (draft && isMounted && isUnchanged) reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
    }

    let storedJson = initialJson;
    function storeValues({ values }) {
      const json = JSON.stringify(values);
      if (json === storedJson) return;
      storedJson = json;
      (json === initialJson ? removeDraft() : writeDraft(values)).catch(handleFailure);
    }

    readDraft().then(restoreDraft, handleFailure);
    const unsubscribe = subscribe({ formState: { values: true }, callback: storeValues });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [scopeKey, draftKey, subscribe, reset, getValues]);

  // A draft that cannot be removed is offered again, which loses nothing.
  return () =>
    createDraftStore(scopeKey, draftKey)
      .removeDraft()
      .catch(() => {});
}
