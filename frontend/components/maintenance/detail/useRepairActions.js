import { useState } from 'react';

import { useAdapters } from '../../../contexts/AdaptersContext';
import { useToast } from '../../../contexts/ToastContext';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useRepairAction } from '../../../hooks/useMaintenance';
import { useDisclosure } from '../../modals';
import { REPAIR_ACTIONS } from './repairActions';

/** Return the allowed `actions` of `repair` as Button props, and the props of their shared ReasonSheet. */
export default function useRepairActions(repair) {
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const mutation = useRepairAction(repair.id);
  const noteSheet = useDisclosure();
  const [noteAction, setNoteAction] = useState('resolve');

  async function sendAction(action, note) {
    await mutation.mutateAsync({ action, note });
    haptics.playLightImpact();
    showToast(REPAIR_ACTIONS[action].toast);
  }

  async function startAction(action) {
    if (REPAIR_ACTIONS[action].noteSheet) {
      setNoteAction(action);
      noteSheet.open();
    } else {
      await sendAction(action).catch(showError);
    }
  }

  return {
    actions: repair.allowedActions.map((action) => {
      const { title, icon, variant } = REPAIR_ACTIONS[action];
      return { title, icon, variant, onPress: () => startAction(action) };
    }),
    noteSheetProps: {
      ...noteSheet.sheetProps,
      ...REPAIR_ACTIONS[noteAction].noteSheet,
      title: REPAIR_ACTIONS[noteAction].title,
      onSubmit: (note) => sendAction(noteAction, note),
    },
  };
}
