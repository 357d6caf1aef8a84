import { formatDate } from '../../utils/dates';
import { formatPence } from '../../utils/money';
import { KeyValueRow, RowGroup } from '../ui';

export default function ReceiptGroup({ reference }) {
  const amount = formatPence(reference.pricePence);

  return (
    <RowGroup>
      <KeyValueRow label="Paid by card" value={amount} />
      <KeyValueRow label="Date" value={formatDate(reference.paidDate)} />
      <KeyValueRow label="Payment number" value={reference.paymentId} />
      {reference.paymentStatus === 'refunded' && (
        <KeyValueRow label="Refunded" value={amount} tone="success" />
      )}
    </RowGroup>
  );
}
