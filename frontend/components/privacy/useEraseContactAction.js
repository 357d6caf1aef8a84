import { useEraseContact } from '../../hooks/usePrivacy';
import { useRunAction } from '../../hooks/useRunAction';

/** Return the ActionSheet action that erases `contact`, a tenant or an owner without an account. */
export default function useEraseContactAction(contact) {
  const runAction = useRunAction();
  const eraseContact = useEraseContact();
  const { id, name } = contact ?? {};

  const confirmErasure = () =>
    runAction(() => eraseContact.mutateAsync(id), {
      confirmation: {
        icon: 'trash-outline',
        title: `Erase ${name}?`,
        message:
          'Their name and contact details are replaced at every one of your properties, in records, agreements and notices, and other PDFs that name them are removed. No tenancy ends. Save any papers you need first: this can’t be undone.',
        confirmLabel: 'Erase their details',
        isDestructive: true,
      },
      successMessage: 'Their details are being erased.',
    });

  return {
    icon: 'trash-outline',
    title: 'Erase their personal data',
    isDestructive: true,
    onPress: confirmErasure,
  };
}
