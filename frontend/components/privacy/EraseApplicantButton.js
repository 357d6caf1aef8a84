import { useNavigation } from '@react-navigation/native';

import { useEraseApplicant } from '../../hooks/usePrivacy';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../ui';

export const isApplicantErased = ({ applicantEmail }) => applicantEmail === '[erased]';

export default function EraseApplicantButton({ reference }) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const eraseApplicant = useEraseApplicant();
  // An unpaid reference is removed instead.
  if (!reference.paymentId) return null;

  async function confirmErasure() {
    const hasStarted = await runAction(() => eraseApplicant.mutateAsync(reference.id), {
      confirmation: {
        icon: 'trash-outline',
        title: `Erase ${reference.applicantName}?`,
        message:
          'Their name, email, result and report are erased from every reference you hold on them. Only the record of your payment stays. This can’t be undone.',
        confirmLabel: 'Erase their details',
        isDestructive: true,
      },
      successMessage: 'Their details are being erased.',
    });
    if (hasStarted) navigation.goBack();
  }

  return (
    <Button
      title="Erase this applicant"
      icon="trash-outline"
      variant="destructiveOutline"
      onPress={confirmErasure}
    />
  );
}
