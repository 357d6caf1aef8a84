import { useNavigation } from '@react-navigation/native';

import { useNetwork } from '../../contexts/NetworkContext';
import { useRefundReference } from '../../hooks/useReferencing';
import { useRunAction } from '../../hooks/useRunAction';
import { formatPence } from '../../utils/money';
import { Button, OfflineNotice } from '../ui';

const CANCEL_DIALOG = {
  title: 'Cancel this reference?',
  message: 'You’ll get your money back, and no report.',
  confirmLabel: 'Cancel and refund',
  cancelLabel: 'Keep waiting',
  isDestructive: true,
};

/** The main action of a reference that has a report, is unpaid or is refundable. */
export default function ReferenceActions({ reference }) {
  const navigation = useNavigation();
  const { isOnline } = useNetwork();
  const runAction = useRunAction();
  const refund = useRefundReference();
  const { id: referenceId, resultFileId, isOverdue, isRefundable } = reference;
  const price = formatPence(reference.pricePence);

  const openReport = () =>
    navigation.navigate('FileViewer', { fileId: resultFileId, title: reference.applicantName });
  const openPayment = () => navigation.navigate('ReferencePayment', { referenceId });
  const requestRefund = () =>
    runAction(() => refund.mutateAsync(referenceId), { confirmation: isOverdue && CANCEL_DIALOG });

  if (resultFileId) return <Button title="Open report" icon="document-text-outline" onPress={openReport} />;
  if (!isRefundable) return <Button title={`Pay ${price}`} icon="card-outline" onPress={openPayment} />;
  return (
    <>
      <OfflineNotice action="get your refund" />
      <Button
        title={isOverdue ? `Cancel and refund ${price}` : `Refund ${price}`}
        variant={isOverdue ? 'secondary' : 'primary'}
        isDisabled={!isOnline}
        onPress={requestRefund}
      />
    </>
  );
}
