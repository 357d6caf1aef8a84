import { z } from 'zod';

import {
  createChoiceSchema,
  createOptionalSchema,
  emailSchema,
  moneySchema,
  nameSchema,
  phoneSchema,
} from './fieldSchemas';
import { formatPenceInput } from './money';

export function createTenantSchema({ isEmailOptional }) {
  return z.object({
    name: nameSchema,
    email: isEmailOptional ? createOptionalSchema(emailSchema) : emailSchema,
    phone: createOptionalSchema(phoneSchema),
  });
}

/** Return the form values of `tenant`, or of a blank one. */
export function toTenantValues(tenant) {
  return { name: tenant?.name ?? '', email: tenant?.email ?? '', phone: tenant?.phone ?? '' };
}

export const RENT_PERIOD_OPTIONS = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'weekly', label: 'Weekly' },
];

export const termsShape = {
  startDate: createChoiceSchema('Choose the start date.'),
  periodStartDate: z.string().nullable(),
  rentPence: moneySchema.pipe(z.number().positive('Enter the rent.')),
  rentPeriod: z.enum(['monthly', 'weekly']),
  depositPence: moneySchema,
};

/** Return the form values of `termsShape` for `tenancy`, or blank ones. */
export function toTermsValues(tenancy) {
  const hasOwnRentDay = tenancy?.periodStartDate !== tenancy?.startDate;
  return {
    startDate: tenancy?.startDate ?? null,
    periodStartDate: hasOwnRentDay ? tenancy.periodStartDate : null,
    rentPence: formatPenceInput(tenancy?.rentPence),
    rentPeriod: tenancy?.rentPeriod ?? 'monthly',
    depositPence: formatPenceInput(tenancy?.depositPence),
  };
}

/** Return the `values` that react-hook-form's `dirtyFields` marks, so that a colleague's other edits survive. */
export function pickDirtyValues(values, dirtyFields) {
  return Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
}
