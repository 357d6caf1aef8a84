import { createRequiredTextSchema } from './fieldSchemas';

export const agencyNameSchema = createRequiredTextSchema('Enter the agency’s name.', 120);
