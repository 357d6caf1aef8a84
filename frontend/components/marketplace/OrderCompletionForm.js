import { useFieldArray, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useToast } from '../../contexts/ToastContext';
import { SERVICE_TYPES } from '../../data/serviceTypes';
import { useOrderAction } from '../../hooks/useMarketplace';
import { EPC_RATING_OPTIONS } from '../../utils/compliance';
import { clampDate, getToday } from '../../utils/dates';
import { createChoiceSchema, createOptionalTextSchema } from '../../utils/fieldSchemas';
import { isCertificateService } from '../../utils/marketplace';
import FileField from '../files/FileField';
import { ChipsField, DateField, FormScreen, OptionCardsField, TextField, useZodForm } from '../forms';
import { Button } from '../ui';

const MAX_EXTRA_FILE_COUNT = 9;
const CERTIFICATE_HINT = 'Every page in one PDF or photo. This is the only file that tenants get.';
const RESULT_OPTIONS = [
  { value: false, label: 'Passed', description: 'Renews the certificate. Tenants get a copy.' },
  { value: true, label: 'Failed', description: 'Doesn’t renew it. We alert the customer.' },
];

const hasResult = (serviceType) => ['gasSafety', 'eicr'].includes(serviceType);

function createCompletionSchema(serviceType) {
  return z.object({
    fileId: createChoiceSchema(`Add the ${SERVICE_TYPES[serviceType].deliverable}.`),
    extraFiles: z.array(z.object({ fileId: z.string().nullable() })),
    hasFailed: z.boolean('Choose the result.'),
    issueDate: z.string().nullable(),
    expiryDate: z.string().nullable(),
    epcRating: serviceType === 'epc' ? createChoiceSchema('Choose the rating.') : z.null(),
    note: createOptionalTextSchema(1000),
  });
}

export default function OrderCompletionForm({ order }) {
  const { serviceType } = order;
  const { showToast } = useToast();
  const orderAction = useOrderAction(order.id);
  const isCertificate = isCertificateService(serviceType);
  const today = getToday();
  const form = useZodForm(createCompletionSchema(serviceType), {
    fileId: null,
    extraFiles: [],
    hasFailed: hasResult(serviceType) ? null : false,
    issueDate: isCertificate ? clampDate(order.requestedDate, undefined, today) : null,
    expiryDate: null,
    epcRating: null,
    note: '',
  });
  const { control } = form;
  const [hasFailed, mainFileId] = useWatch({ control, name: ['hasFailed', 'fileId'] });
  const { fields: extraFields, append: appendExtraField } = useFieldArray({ control, name: 'extraFiles' });

  async function completeOrder({ fileId, extraFiles, ...values }) {
    const deliverableFileIds = [fileId, ...extraFiles.map((file) => file.fileId)].filter(Boolean);
    await orderAction.mutateAsync({ action: 'complete', deliverableFileIds, ...values });
    showToast(`Sent to ${order.customerName}.`);
  }

  return (
    <FormScreen
      form={form}
      title="Complete the order"
      subtitle={order.address1}
      submitLabel="Send and complete"
      onSubmit={completeOrder}
    >
      {hasResult(serviceType) && (
        <OptionCardsField control={control} name="hasFailed" label="Result" options={RESULT_OPTIONS} />
      )}
      <FileField
        control={control}
        name="fileId"
        label={isCertificate && !hasFailed ? 'Certificate' : 'Report or photo'}
        hint={isCertificate && !hasFailed ? CERTIFICATE_HINT : undefined}
      />
      {extraFields.map(({ id }, index) => (
        <FileField
          key={id}
          control={control}
          name={`extraFiles.${index}.fileId`}
          label={`File ${index + 2}`}
          isOptional
        />
      ))}
      {Boolean(mainFileId) && extraFields.length < MAX_EXTRA_FILE_COUNT && (
        <Button
          title="Add another file"
          icon="add"
          variant="link"
          isCompact
          onPress={() => appendExtraField({ fileId: null }, { shouldFocus: false })}
        />
      )}
      {isCertificate && !hasFailed && (
        <>
          <DateField control={control} name="issueDate" label="Date of the check" maximumDate={today} />
          <DateField
            control={control}
            name="expiryDate"
            label="Expiry date"
            hint="Enter the date on the certificate, or leave this empty and we work it out."
            minimumDate={today}
            isOptional
          />
        </>
      )}
      {serviceType === 'epc' && (
        <ChipsField control={control} name="epcRating" label="Rating" options={EPC_RATING_OPTIONS} />
      )}
      <TextField control={control} name="note" label="Note to the customer" kind="multiline" isOptional />
    </FormScreen>
  );
}
