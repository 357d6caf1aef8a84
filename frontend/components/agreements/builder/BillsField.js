import { useFieldArray, useWatch } from 'react-hook-form';

import { BILL_LABELS } from '../../../utils/agreements';
import { ChipsField, MoneyField } from '../../forms';
import { AppText, Card, Chip, Row, Section } from '../../ui';

const PAYMENT_OPTIONS = [
  { value: 'included', label: 'In the rent' },
  { value: 'fixed', label: 'Fixed extra' },
  { value: 'variable', label: 'As billed' },
];

export default function BillsField({ control, rentPeriod }) {
  const { fields: bills, append, remove } = useFieldArray({ control, name: 'bills' });

  function toggleBill(type) {
    const index = bills.findIndex((bill) => bill.type === type);
    if (index >= 0) remove(index);
    else append({ type, payment: 'included', amountPence: '' }, { shouldFocus: false });
  }

  return (
    <Section title="Bills">
      <AppText>Choose any that tenants pay through the landlord. They pay the rest themselves.</AppText>
      <Row wrap role="group" aria-label="Bills" style={{ rowGap: 0 }}>
        {Object.entries(BILL_LABELS).map(([type, label]) => (
          <Chip
            key={type}
            role="checkbox"
            label={label}
            isSelected={bills.some((bill) => bill.type === type)}
            onPress={() => toggleBill(type)}
          />
        ))}
      </Row>
      {bills.map((bill, index) => (
        <BillCard
          key={bill.id}
          control={control}
          name={`bills.${index}`}
          label={BILL_LABELS[bill.type]}
          rentPeriod={rentPeriod}
        />
      ))}
    </Section>
  );
}

function BillCard({ control, name, label, rentPeriod }) {
  const payment = useWatch({ control, name: `${name}.payment` });

  return (
    <Card>
      <ChipsField control={control} name={`${name}.payment`} label={label} options={PAYMENT_OPTIONS} />
      {payment === 'fixed' && (
        <MoneyField
          control={control}
          name={`${name}.amountPence`}
          label={rentPeriod === 'weekly' ? 'Amount each week' : 'Amount each month'}
          isLast
        />
      )}
    </Card>
  );
}
