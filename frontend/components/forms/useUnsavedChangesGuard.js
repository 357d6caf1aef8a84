import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialog } from '../../contexts/DialogContext';

export const DISCARD_CHANGES_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen is left while `hasChanges`. Call the returned `allowLeaving` after a save. */
export default function useUnsavedChangesGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeavingAllowedRef.current) {
      if (!(await confirm(DISCARD_CHANGES_DIALOG))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
