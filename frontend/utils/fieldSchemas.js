import { z } from 'zod';

import { parsePostcode } from './addresses';
import { parsePence } from './money';

const MAX_PENCE = 100_000_000;

function createTrimmedTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en-GB')} characters or fewer.`);
}

/** Trimmed text; `message` is shown when it is blank. */
export function createRequiredTextSchema(message, maxLength = 200) {
  return createTrimmedTextSchema(maxLength).min(1, message);
}

/** Trimmed text; blank becomes null. */
export function createOptionalTextSchema(maxLength = 200) {
  return createTrimmedTextSchema(maxLength).transform((text) => text || null);
}

/** Any non-empty string, for date, select and option fields; `message` is shown when unset. */
export function createChoiceSchema(message) {
  return z.string(message).min(1, message);
}

/** Applies `schema` to non-blank text; blank becomes null. */
export function createOptionalSchema(schema) {
  return z.preprocess((text) => text?.trim() || null, schema.nullable());
}

export const nameSchema = createRequiredTextSchema('Enter a name.', 120);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email address.')
  .pipe(z.email('Enter an email address like name@example.com.'));

export const phoneSchema = z
  .string()
  .trim()
  .regex(/^\+?[\d ()-]{7,20}$/, 'Enter a phone number like 07700 900123.');

/** Text in pounds; the output is integer pence. */
export const moneySchema = z
  .string()
  .transform(parsePence)
  .pipe(
    z
      .number('Enter an amount like 1,300 or 1,300.50.')
      .max(MAX_PENCE, 'Enter an amount of £1,000,000 or less.'),
  );

export const addressSchema = z.object({
  address1: createRequiredTextSchema('Enter the first line of the address.', 120),
  address2: createOptionalTextSchema(120),
  town: createRequiredTextSchema('Enter the town or city.', 80),
  postcode: z.string().transform(parsePostcode).pipe(z.string('Enter a full UK postcode, like LS6 2AB.')),
});

/** Return a schema that applies `shape` only while the boolean field `switchName` is on. */
export function createSwitchedSchema(switchName, shape) {
  return z.discriminatedUnion(switchName, [
    z.object({ [switchName]: z.literal(false) }),
    z.object({ [switchName]: z.literal(true), ...shape }),
  ]);
}
