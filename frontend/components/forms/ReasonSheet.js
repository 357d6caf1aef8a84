import { z } from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema } from '../../utils/fieldSchemas';
import { AppText } from '../ui';
import FormSheet from './FormSheet';
import TextField from './TextField';
import useZodForm from './useZodForm';

/** A FormSheet that asks for one piece of text and calls `onSubmit(reason)`; a blank optional one is null. */
export default function ReasonSheet({
  message,
  label = 'Reason',
  placeholder,
  isOptional,
  maxLength = 1000,
  onSubmit,
  ...sheetProps
}) {
  const reasonSchema = isOptional
    ? createOptionalTextSchema(maxLength)
    : createRequiredTextSchema('Add a few words to explain.', maxLength);
  const form = useZodForm(z.object({ reason: reasonSchema }), { reason: '' });

  return (
    <FormSheet {...sheetProps} form={form} onSubmit={({ reason }) => onSubmit(reason)}>
      {Boolean(message) && <AppText>{message}</AppText>}
      <TextField
        control={form.control}
        name="reason"
        kind="multiline"
        label={label}
        placeholder={placeholder}
        isOptional={isOptional}
      />
    </FormSheet>
  );
}
