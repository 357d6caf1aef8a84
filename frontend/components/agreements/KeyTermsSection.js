import { BILL_LABELS } from '../../utils/agreements';
import { formatDate } from '../../utils/dates';
import { formatPence, formatRent } from '../../utils/money';
import { formatCount, formatList } from '../../utils/text';
import { KeyValueRow, RowGroup, Section } from '../ui';

function describeBill({ charge, amountPence }, rentPeriod) {
  if (charge === 'included') return 'In the rent';
  return amountPence ? `${formatRent(amountPence, rentPeriod)} extra` : 'Extra, as billed';
}

export default function KeyTermsSection({ terms }) {
  const { bills, extraClauses, jointLandlordNames } = terms.options;

  return (
    <Section title="Key terms">
      <RowGroup>
        <KeyValueRow label="Starts" value={formatDate(terms.startDate)} />
        <KeyValueRow label="Rent" value={formatRent(terms.rentPence, terms.rentPeriod)} />
        <KeyValueRow label="Deposit" value={terms.depositPence ? formatPence(terms.depositPence) : 'None'} />
        {bills.map((bill) => (
          <KeyValueRow
            key={bill.type}
            label={BILL_LABELS[bill.type]}
            value={describeBill(bill, terms.rentPeriod)}
          />
        ))}
        {jointLandlordNames.length > 0 && (
          <KeyValueRow label="Joint landlords" value={formatList(jointLandlordNames)} />
        )}
        {extraClauses.length > 0 && (
          <KeyValueRow label="Added to the template" value={formatCount(extraClauses.length, 'clause')} />
        )}
      </RowGroup>
    </Section>
  );
}
