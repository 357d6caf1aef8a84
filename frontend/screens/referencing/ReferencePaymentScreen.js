import PaymentForm from '../../components/referencing/PaymentForm';
import PaymentReceipt from '../../components/referencing/PaymentReceipt';
import { QueryScreen } from '../../components/ui';
import { useReference } from '../../hooks/useReferencing';

export default function ReferencePaymentScreen({ route }) {
  const referenceQuery = useReference(route.params.referenceId);

  return (
    <QueryScreen query={referenceQuery} title="Pay for the reference">
      {(reference) =>
        reference.paymentId ? <PaymentReceipt reference={reference} /> : <PaymentForm reference={reference} />
      }
    </QueryScreen>
  );
}
