import { useNavigation } from '@react-navigation/native';

import { getReferenceProduct } from '../../utils/referencing';
import { Button, EmptyState, Screen } from '../ui';
import ReceiptGroup from './ReceiptGroup';

export default function PaymentReceipt({ reference }) {
  const navigation = useNavigation();
  const productName = getReferenceProduct(reference).label;
  // `popTo` replaces this screen if Reference Detail is not already below it.
  const openDetail = () => navigation.popTo('ReferenceDetail', { referenceId: reference.id });

  return (
    <Screen
      title="Receipt"
      footer={
        <>
          <Button title="Track reference" onPress={openDetail} />
          <Button title="Done" variant="secondary" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <EmptyState
        illustration="done"
        title="Payment received"
        message={`The ${productName} for ${reference.applicantName} is submitted. We’ll tell you when the report is ready.`}
        isCompact
      />
      <ReceiptGroup reference={reference} />
    </Screen>
  );
}
