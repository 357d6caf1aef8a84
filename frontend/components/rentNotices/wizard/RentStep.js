import { useWatch } from 'react-hook-form';

import { formatDate } from '../../../utils/dates';
import { CheckboxField, DateField, SwitchField } from '../../forms';
import { Heading, Section } from '../../ui';
import NewRentField from '../NewRentField';

export default function RentStep({ form: { control }, tenancy, defaults }) {
  const hasPastIncrease = useWatch({ control, name: 'hasPastIncrease' });

  return (
    <>
      <Heading
        title="What is the new rent?"
        message="Tenants can ask a tribunal to check it against the market rent."
      />
      <NewRentField control={control} name="proposedRent" tenancy={tenancy} />
      {defaults.isIncreaseHistoryEditable && (
        <Section title="Past increases">
          <SwitchField
            control={control}
            name="hasPastIncrease"
            label="The rent has gone up before"
            description={`Since the tenancy began on ${formatDate(tenancy.startDate)}`}
          />
          {hasPastIncrease && (
            <>
              <DateField control={control} name="firstRentIncreaseDate" label="First increase" />
              <DateField
                control={control}
                name="lastRentIncreaseDate"
                label="Latest increase"
                hint="If there has been only one, choose the same date."
              />
            </>
          )}
          <CheckboxField
            control={control}
            name="isHistoryConfirmed"
            label={
              hasPastIncrease ? 'I’ve checked these dates' : 'I’ve checked that there has been no increase'
            }
            description="The notice states this, and it decides when the new rent can start."
          />
        </Section>
      )}
    </>
  );
}
