import { z } from 'zod';

import { AddressFields, FormScreen, TextField, useZodForm } from '../../components/forms';
import { Heading, QueryScreen } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useAgency, useUpdateAgency } from '../../hooks/useAgency';
import { agencyNameSchema, optionalAddressSchema } from '../../utils/accountSchemas';
import { toAddressValues } from '../../utils/addresses';
import { createOptionalSchema, phoneSchema } from '../../utils/fieldSchemas';

const TITLE = 'Agency details';

const detailsSchema = z.object({
  name: agencyNameSchema,
  outOfHoursPhone: createOptionalSchema(phoneSchema),
  address: optionalAddressSchema,
});

export default function AgencyDetailsScreen() {
  return (
    <QueryScreen query={useAgency()} title={TITLE}>
      {(agency) => <AgencyDetailsForm agency={agency} />}
    </QueryScreen>
  );
}

function AgencyDetailsForm({ agency }) {
  const { showToast } = useToast();
  const updateAgency = useUpdateAgency();
  const form = useZodForm(detailsSchema, {
    name: agency.name,
    outOfHoursPhone: agency.outOfHoursPhone ?? '',
    address: toAddressValues(agency.address),
  });

  async function saveDetails(changes) {
    await updateAgency.mutateAsync(changes);
    showToast('Agency details saved.');
  }

  return (
    <FormScreen form={form} title={TITLE} submitLabel="Save" onSubmit={saveDetails}>
      <TextField control={form.control} name="name" label="Agency name" kind="words" />
      <TextField
        control={form.control}
        name="outOfHoursPhone"
        label="Out-of-hours phone"
        kind="phone"
        hint="Tenants see this when they report an emergency."
        isOptional
      />
      <Heading title="Office address" message="Shown on the notices that you serve." />
      <AddressFields control={form.control} />
    </FormScreen>
  );
}
