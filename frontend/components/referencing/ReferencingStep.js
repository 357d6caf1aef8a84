import { useRoute } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { Heading } from '../ui';
import TenantReferenceList from './TenantReferenceList';

/** The optional step of the tenancy wizard. It uses the tenants as typed, which may not be saved yet. */
export default function ReferencingStep({ control, tenancy }) {
  const { propertyId } = useRoute().params;
  const [tenants, rentPence, rentPeriod] = useWatch({
    control,
    name: ['tenants', 'rentPence', 'rentPeriod'],
  });

  return (
    <>
      <Heading
        title="Check your tenants"
        message="This is optional. Order a reference, attach one you already have, or continue without. You don’t need to wait for the report."
      />
      <TenantReferenceList
        tenants={tenants}
        subject={{ propertyId: tenancy?.propertyId ?? propertyId }}
        rentValues={{ rentPence, rentPeriod, sharerCount: tenants.length }}
      />
    </>
  );
}
