import { formatAddress } from '../../../utils/addresses';
import { formatDateWithWeekday } from '../../../utils/dates';
import { formatPropertyKind } from '../../../utils/properties';
import CallButton from '../../maintenance/CallButton';
import { AppText, Card, KeyValueRow, RowGroup, Section } from '../../ui';
import DirectionsButton from './DirectionsButton';

export default function OrderVisitSection({ order, isSupplier }) {
  const isAgreed = ['accepted', 'completed'].includes(order.status);
  const rows = [
    [isAgreed ? 'Date' : 'Requested', formatDateWithWeekday(order.requestedDate)],
    ['Address', formatAddress(order.address)],
    ['Home', isSupplier && formatPropertyKind({ type: order.propertyType, bedrooms: order.bedrooms })],
    isSupplier ? ['Customer', order.customerName] : ['Supplier', order.supplierName],
    ['Registration', !isSupplier && order.registrationNumber],
    ['Access contact', order.accessContactName],
  ].filter(([, value]) => value);

  return (
    <Section title="The visit">
      <RowGroup>
        {rows.map(([label, value]) => (
          <KeyValueRow key={label} label={label} value={value} />
        ))}
      </RowGroup>
      {isSupplier && order.status === 'accepted' && <DirectionsButton address={order.address} />}
      {Boolean(order.accessContactPhone) && <CallButton phone={order.accessContactPhone} />}
      {Boolean(order.notes) && (
        <Card title="Notes">
          <AppText selectable>{order.notes}</AppText>
        </Card>
      )}
    </Section>
  );
}
