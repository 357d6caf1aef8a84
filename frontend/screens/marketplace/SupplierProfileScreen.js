import { z } from 'zod';

import { FormScreen, TextField, useZodForm } from '../../components/forms';
import { QueryScreen } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { useToast } from '../../contexts/ToastContext';
import { useSupplier, useUpdateSupplier } from '../../hooks/useMarketplace';
import { createOptionalTextSchema, nameSchema } from '../../utils/fieldSchemas';
import { coverageAreasSchema } from '../../utils/marketplace';

const TITLE = 'Your business';

const supplierSchema = z.object({
  name: nameSchema,
  coverageAreas: coverageAreasSchema,
  registrationNumber: createOptionalTextSchema(60),
});

export default function SupplierProfileScreen() {
  return (
    <QueryScreen query={useSupplier()} title={TITLE}>
      {(supplier) => <SupplierForm supplier={supplier} />}
    </QueryScreen>
  );
}

function SupplierForm({ supplier }) {
  const { user, setUser } = useAuth();
  const { showToast } = useToast();
  const updateSupplier = useUpdateSupplier();
  const form = useZodForm(supplierSchema, {
    name: supplier.name,
    coverageAreas: supplier.coverageAreas.join(', '),
    registrationNumber: supplier.registrationNumber ?? '',
  });
  const { control } = form;

  async function saveSupplier(values) {
    const { name } = await updateSupplier.mutateAsync(values);
    setUser({ ...user, supplierName: name });
    showToast('Details saved.');
  }

  return (
    <FormScreen form={form} title={TITLE} submitLabel="Save" onSubmit={saveSupplier}>
      <TextField control={control} name="name" label="Business name" kind="words" />
      <TextField
        control={control}
        name="coverageAreas"
        label="Postcode areas"
        placeholder="LS, HG, YO"
        hint="The first letters of the postcodes that you cover. B is Birmingham, and doesn’t include BS."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="registrationNumber"
        label="Registration number"
        hint="Gas Safe, NICEIC or your accreditation scheme. Customers see it beside your prices."
        autoCorrect={false}
        isOptional
        isLast
      />
    </FormScreen>
  );
}
