import { z } from 'zod';

import {
  FormScreen,
  MoneyField,
  SelectField,
  SwitchField,
  TextField,
  useZodForm,
} from '../../components/forms';
import { useToast } from '../../contexts/ToastContext';
import { SERVICE_TYPES } from '../../data/serviceTypes';
import { useSaveOffering } from '../../hooks/useMarketplace';
import { createChoiceSchema, createOptionalTextSchema, moneySchema } from '../../utils/fieldSchemas';
import { formatPenceInput } from '../../utils/money';

const SERVICE_OPTIONS = Object.entries(SERVICE_TYPES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

const offeringSchema = z.object({
  serviceType: createChoiceSchema('Choose a service.'),
  pricePence: moneySchema.refine((pence) => pence > 0, 'Enter a price above £0.'),
  description: createOptionalTextSchema(200),
  isActive: z.boolean(),
});

export default function OfferingFormScreen({ route }) {
  const offering = route.params?.offering;
  const { showToast } = useToast();
  const saveOffering = useSaveOffering();
  const form = useZodForm(offeringSchema, {
    serviceType: offering?.serviceType ?? null,
    pricePence: offering ? formatPenceInput(offering.pricePence) : '',
    description: offering?.description ?? '',
    isActive: offering?.isActive ?? true,
  });
  const { control } = form;

  async function submitOffering(values) {
    await saveOffering.mutateAsync({ id: offering?.id, ...values });
    showToast('Price saved.');
  }

  return (
    <FormScreen
      form={form}
      title={offering ? 'Edit price' : 'Add a service'}
      submitLabel="Save price"
      onSubmit={submitOffering}
    >
      <SelectField control={control} name="serviceType" label="Service" options={SERVICE_OPTIONS} />
      <MoneyField
        control={control}
        name="pricePence"
        label="Price"
        hint="The total that you will invoice, with any VAT. Existing orders keep their price."
      />
      <TextField
        control={control}
        name="description"
        label="What’s included"
        placeholder="Up to three bedrooms"
        isOptional
        isLast
      />
      {Boolean(offering) && (
        <SwitchField
          control={control}
          name="isActive"
          label="Taking orders"
          description="Turn this off to hide the service from customers."
        />
      )}
    </FormScreen>
  );
}
