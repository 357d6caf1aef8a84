import { z } from 'zod';

import { WHOLE_HOUSE } from './documents';
import {
  createChoiceSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  phoneSchema,
} from './fieldSchemas';

export const MAX_PHOTO_COUNT = 6;
export const MANAGERS_ONLY = 'managersOnly';

const MAX_TEXT_LENGTH = 4000;

/** `audience` is a tenancy id, `WHOLE_HOUSE` or `MANAGERS_ONLY`. A tenant's is their own tenancy. */
export const audienceSchema = z.object({ audience: createChoiceSchema('Choose who can see this.') });

export const reportSchema = audienceSchema.extend({
  home: z.object({ id: z.string(), address1: z.string() }, 'Choose a property.'),
  category: createChoiceSchema('Choose what the problem is with.'),
  urgency: createChoiceSchema('Choose how urgent it is.'),
  description: createRequiredTextSchema('Describe the problem in a few words.', MAX_TEXT_LENGTH),
  photos: z.array(z.looseObject({})).max(MAX_PHOTO_COUNT, `Add up to ${MAX_PHOTO_COUNT} photos.`),
  allowsKeyAccess: z.boolean(),
  accessNotes: createOptionalTextSchema(500),
});

export const commentSchema = z.object({
  body: createRequiredTextSchema('Write something first.', MAX_TEXT_LENGTH),
  isInternal: z.boolean(),
});

export const arrangementsSchema = z.object({
  assigneeId: z.string().nullable(),
  contractorName: createOptionalTextSchema(120),
  contractorPhone: createOptionalSchema(phoneSchema),
  visitDate: z.string().nullable(),
  urgency: z.string(),
  category: z.string(),
});

export function toAudienceBody(audience) {
  if (audience === MANAGERS_ONLY) return { isManagersOnly: true };
  return audience === WHOLE_HOUSE ? { isSharedWithAllTenancies: true } : { tenancyId: audience };
}
