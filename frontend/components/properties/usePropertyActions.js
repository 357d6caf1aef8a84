import { useNavigation } from '@react-navigation/native';

import { useDialog } from '../../contexts/DialogContext';
import { useArchiveProperty, useRestoreProperty, useUpdateProperty } from '../../hooks/useProperties';
import { useRunAction } from '../../hooks/useRunAction';
import { getErrorMessage } from '../../services/errorMessages';
import { isLet } from '../../utils/properties';

/** The commands of Property Detail. Each reports its outcome in a toast or a dialog. */
export default function usePropertyActions(property) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const runAction = useRunAction();
  const updateMutation = useUpdateProperty();
  const archiveMutation = useArchiveProperty();
  const restoreMutation = useRestoreProperty();

  function runMutation(mutation, variables, successMessage) {
    return runAction(() => mutation.mutateAsync(variables), { successMessage });
  }

  async function archiveProperty() {
    if (isLet(property) || property.hasUpcomingTenancy) {
      const message = getErrorMessage({ code: 'propertyHasTenancies' });
      await confirm({
        title: 'You can’t archive this yet',
        message,
        confirmLabel: 'OK',
        cancelLabel: null,
        icon: 'people-outline',
      });
      return;
    }
    const isConfirmed = await confirm({
      title: 'Archive this property?',
      message:
        'It leaves your list and its reminders stop. Its records are kept, and you can restore it at any time.',
      confirmLabel: 'Archive',
      icon: 'archive-outline',
      isDestructive: true,
    });
    if (isConfirmed) await runMutation(archiveMutation, property.id, 'Property archived.');
  }

  async function removeCover() {
    const isConfirmed = await confirm({
      title: 'Remove the cover photo?',
      confirmLabel: 'Remove photo',
      icon: 'trash-outline',
      isDestructive: true,
    });
    const changes = { propertyId: property.id, coverFileId: null };
    if (isConfirmed) await runMutation(updateMutation, changes, 'Cover photo removed.');
  }

  return {
    archiveProperty,
    removeCover,
    restoreProperty: () => runMutation(restoreMutation, property.id, 'Property restored.'),
    editSection: (section) => navigation.navigate('PropertyEdit', { propertyId: property.id, section }),
  };
}
