import { z } from 'zod';

import { toAddressValues } from '../../utils/addresses';
import { addressSchema, createChoiceSchema } from '../../utils/fieldSchemas';
import PropertyAddressFields from './PropertyAddressFields';
import PropertyCertificateFields from './PropertyCertificateFields';
import PropertyDetailsFields from './PropertyDetailsFields';
import PropertyOwnerFields from './PropertyOwnerFields';

const DEFAULT_BEDROOM_COUNT = 2;
const expirySchema = z.string().nullable();

/**
 * The parts of a property's form, each a step of the wizard and an edit screen. `getValues` gives the
 * form values for a property, or for `{}`; the output of `schema` is the request body.
 */
export const PROPERTY_SECTIONS = {
  address: {
    name: 'Address',
    heading: { title: 'Where is the property?' },
    Fields: PropertyAddressFields,
    schema: addressSchema.extend({ nation: createChoiceSchema('Choose which nation the home is in.') }),
    getValues: (property) => ({ ...toAddressValues(property), nation: property.nation ?? null }),
  },
  details: {
    name: 'Type and size',
    heading: { title: 'What kind of home is it?' },
    Fields: PropertyDetailsFields,
    schema: z.object({
      type: createChoiceSchema('Choose the kind of home.'),
      bedrooms: z.number(),
      isHmo: z.boolean(),
    }),
    getValues: ({ type = null, bedrooms, isHmo = false }) => ({
      type,
      bedrooms: bedrooms ?? DEFAULT_BEDROOM_COUNT,
      isHmo,
    }),
  },
  certificates: {
    name: 'Certificates',
    heading: {
      title: 'When do its certificates expire?',
      message: 'Skip any you don’t have to hand. You can add them later.',
    },
    Fields: PropertyCertificateFields,
    schema: z.object({
      hasGas: z.boolean(),
      gasSafetyExpiry: expirySchema,
      epcExpiry: expirySchema,
      eicrExpiry: expirySchema,
    }),
    getValues: ({ hasGas = true, gasSafetyExpiry = null, epcExpiry = null, eicrExpiry = null }) => ({
      hasGas,
      gasSafetyExpiry,
      epcExpiry,
      eicrExpiry,
    }),
  },
  owner: {
    name: 'Owner',
    heading: { title: 'Who owns it?', message: 'They’re named as the landlord on agreements and notices.' },
    Fields: PropertyOwnerFields,
    schema: z
      .object({ landlord: z.object({ id: z.string() }, 'Choose the owner, or add a new one.') })
      .transform(({ landlord }) => ({ landlordId: landlord.id })),
    getValues: ({ landlord = null }) => ({ landlord }),
  },
};
