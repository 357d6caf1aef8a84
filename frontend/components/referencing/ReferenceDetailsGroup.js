import { formatRent } from '../../utils/money';
import { getReferenceProduct } from '../../utils/referencing';
import { KeyValueRow, RowGroup } from '../ui';

export default function ReferenceDetailsGroup({ reference }) {
  const { applicantEmail, propertyAddress, monthlyRentSharePence, providerRef } = reference;

  return (
    <RowGroup>
      <KeyValueRow label="Report" value={getReferenceProduct(reference).label} />
      <KeyValueRow label="Email" value={applicantEmail} />
      {Boolean(propertyAddress) && <KeyValueRow label="Property" value={propertyAddress} />}
      {Boolean(monthlyRentSharePence) && (
        <KeyValueRow label="Share of the rent" value={formatRent(monthlyRentSharePence, 'monthly')} />
      )}
      {Boolean(providerRef) && <KeyValueRow label="Provider’s number" value={providerRef} />}
    </RowGroup>
  );
}
