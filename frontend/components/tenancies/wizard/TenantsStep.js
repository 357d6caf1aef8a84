import { useWatch } from 'react-hook-form';

import { OptionCardsField } from '../../forms';
import { Heading } from '../../ui';
import TenantListFields from '../TenantListFields';

const SIGNING_OPTIONS = [
  {
    value: false,
    icon: 'create-outline',
    label: 'New tenancy',
    description: 'Prepare the agreement and sign it here',
  },
  {
    value: true,
    icon: 'checkmark-done-outline',
    label: 'Already signed',
    description: 'Add tenants who have an agreement',
  },
];

export default function TenantsStep({ control, tenancy }) {
  const isAlreadySigned = useWatch({ control, name: 'isAlreadySigned' });

  return (
    <>
      {!tenancy && (
        <OptionCardsField
          control={control}
          name="isAlreadySigned"
          label="Type of tenancy"
          options={SIGNING_OPTIONS}
        />
      )}
      <Heading
        title="Who are the tenants?"
        message="Add every adult on the agreement, with their full legal name."
      />
      <TenantListFields
        control={control}
        name="tenants"
        itemLabel="Tenant"
        addLabel="Add a joint tenant"
        minimumCount={1}
        isEmailOptional={isAlreadySigned}
      />
    </>
  );
}
