import { useWatch } from 'react-hook-form';

import { OptionCardsField } from '../../forms';
import { Heading } from '../../ui';
import TenantListFields from '../TenantListFields';

const SIGNING_OPTIONS = [
  {
    value: false,
    icon: 'create-outline',
    label: 'New tenancy',
    description: 'Sign the agreement here',
  },
  {
    value: true,
    icon: 'checkmark-done-outline',
    label: 'Already signed',
    description: 'Add an existing tenancy',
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
      <Heading title="Who are the tenants?" message="Give the full legal name of every adult." />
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
