import { z } from 'zod';

import { addressSchema, createRequiredTextSchema } from './fieldSchemas';

export const agencyNameSchema = createRequiredTextSchema('Enter the agency’s name.', 120);

/** `addressSchema`, or null if every line is blank. */
export const optionalAddressSchema = z.preprocess(
  (address) => (Object.values(address).some((line) => line.trim()) ? address : null),
  addressSchema.nullable(),
);
