import { useWatch } from 'react-hook-form';

import { AddressFields, SwitchField, TextField, TextListField } from '../../forms';
import { Section } from '../../ui';
import BillsField from './BillsField';

const MAX_CLAUSE_COUNT = 30;
const MAX_JOINT_LANDLORD_COUNT = 5;

/** The fields that the template needs beyond the details of `tenancy`. */
export default function TemplateFields({ control, tenancy }) {
  const [hasServiceAddress, isSupported] = useWatch({
    control,
    name: ['serviceAddress.isEnabled', 'supportDescription.isEnabled'],
  });

  return (
    <>
      <BillsField control={control} rentPeriod={tenancy.rentPeriod} />
      <TextListField
        control={control}
        name="extraClauses"
        title="Extra clauses"
        description="Add terms of your own, such as parking. The law doesn’t allow a fixed term, a rent review or a ban on pets."
        itemName="Clause"
        kind="multiline"
        maxCount={MAX_CLAUSE_COUNT}
      />
      <TextListField
        control={control}
        name="jointLandlordNames"
        title="Joint landlords"
        description={`The agreement names ${tenancy.landlordName}. It must name every other landlord too.`}
        itemName="Joint landlord"
        kind="name"
        maxCount={MAX_JOINT_LANDLORD_COUNT}
      />
      <Section title="Address for notices">
        <SwitchField
          control={control}
          name="serviceAddress.isEnabled"
          label="Use a different address"
          description="It must be in England or Wales. We use the landlord’s unless you give another."
        />
        {hasServiceAddress && <AddressFields control={control} name="serviceAddress.value" />}
      </Section>
      <Section title="Care and support">
        <SwitchField
          control={control}
          name="supportDescription.isEnabled"
          label="Supported accommodation"
          description="Only if a charity or housing association lets it with care, support or supervision."
        />
        {isSupported && (
          <TextField
            control={control}
            name="supportDescription.value"
            label="Why it is supported accommodation"
            kind="multiline"
          />
        )}
      </Section>
    </>
  );
}
