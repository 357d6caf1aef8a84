import { z } from 'zod';

import { toAddressValues } from './addresses';
import {
  addressSchema,
  createChoiceSchema,
  createRequiredTextSchema,
  createSwitchedSchema,
  moneySchema,
  nameSchema,
} from './fieldSchemas';
import { formatPenceInput } from './money';

const MAX_CLAUSE_LENGTH = 2000;

const billSchema = z.discriminatedUnion('payment', [
  z.object({ payment: z.enum(['included', 'variable']), type: z.string() }),
  z.object({
    payment: z.literal('fixed'),
    type: z.string(),
    amountPence: moneySchema.refine((pence) => pence > 0, 'Enter an amount above £0.'),
  }),
]);

export const agreementFormSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('upload'), uploadedFileId: createChoiceSchema('Choose the PDF to sign.') }),
  z.object({
    source: z.literal('template'),
    bills: z.array(billSchema),
    extraClauses: z.array(
      z.object({ text: createRequiredTextSchema('Write the clause, or remove it.', MAX_CLAUSE_LENGTH) }),
    ),
    jointLandlordNames: z.array(z.object({ text: nameSchema })),
    serviceAddress: createSwitchedSchema('isEnabled', { value: addressSchema }),
    supportDescription: createSwitchedSchema('isEnabled', {
      value: createRequiredTextSchema('Say who gives the support, and why.', MAX_CLAUSE_LENGTH),
    }),
  }),
]);

function convertToBillValues({ type, charge, amountPence }) {
  if (amountPence) return { type, payment: 'fixed', amountPence: formatPenceInput(amountPence) };
  return { type, payment: charge === 'included' ? 'included' : 'variable', amountPence: '' };
}

/** Return the form's values for the API's `options`, which a new agreement does not have. */
export function convertToFormValues(options = {}, canUseTemplate = true) {
  const { uploadedFileId = null, bills = [], extraClauses = [], jointLandlordNames = [] } = options;
  const { serviceAddress, supportDescription } = options;
  return {
    source: canUseTemplate && !uploadedFileId ? 'template' : 'upload',
    uploadedFileId,
    bills: bills.map(convertToBillValues),
    extraClauses: extraClauses.map((text) => ({ text })),
    jointLandlordNames: jointLandlordNames.map((text) => ({ text })),
    serviceAddress: { isEnabled: Boolean(serviceAddress), value: toAddressValues(serviceAddress) },
    supportDescription: { isEnabled: Boolean(supportDescription), value: supportDescription ?? '' },
  };
}

/** Return the API's options for the output of `agreementFormSchema`. */
export function convertToOptions(values) {
  if (values.source === 'upload') return { uploadedFileId: values.uploadedFileId };
  return {
    uploadedFileId: null,
    bills: values.bills.map(({ type, payment, amountPence = null }) => ({
      type,
      charge: payment === 'included' ? 'included' : 'additional',
      amountPence,
    })),
    extraClauses: values.extraClauses.map(({ text }) => text),
    jointLandlordNames: values.jointLandlordNames.map(({ text }) => text),
    serviceAddress: values.serviceAddress.value ?? null,
    supportDescription: values.supportDescription.value ?? null,
  };
}
