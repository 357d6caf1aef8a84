import { z } from 'zod';

import { getToday } from '../../../utils/dates';
import { createChoiceSchema, createOptionalTextSchema } from '../../../utils/fieldSchemas';
import { DateField, FormSheet, TextField, useZodForm } from '../../forms';

const newDateSchema = z.object({
  proposedDate: createChoiceSchema('Choose a date.'),
  note: createOptionalTextSchema(1000),
});

export default function NewDateSheet(sheetProps) {
  const form = useZodForm(newDateSchema, { proposedDate: null, note: '' });

  return (
    <FormSheet {...sheetProps} form={form} title="Propose a new date" submitLabel="Send new date">
      <DateField control={form.control} name="proposedDate" label="New date" minimumDate={getToday()} />
      <TextField control={form.control} name="note" label="Note" kind="multiline" isOptional />
    </FormSheet>
  );
}
