import { z } from 'zod';

import { useCreateContact } from '../../hooks/useContacts';
import { createOptionalSchema, emailSchema, nameSchema, phoneSchema } from '../../utils/fieldSchemas';
import { FormSheet, TextField, useZodForm } from '../forms';

const ownerSchema = z.object({
  name: nameSchema,
  email: createOptionalSchema(emailSchema),
  phone: createOptionalSchema(phoneSchema),
});

export default function NewOwnerSheet({ onCreate, ...sheetProps }) {
  const form = useZodForm(ownerSchema, { name: '', email: '', phone: '' });
  const createContact = useCreateContact();
  const { control } = form;

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title="New owner"
      subtitle="They don’t need an account, and we won’t email them."
      submitLabel="Add owner"
      onSubmit={async (values) => onCreate(await createContact.mutateAsync(values))}
    >
      <TextField control={control} name="name" label="Name or company" kind="words" />
      <TextField control={control} name="email" label="Email" kind="email" autoComplete="off" isOptional />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="off"
        isOptional
        isLast
      />
    </FormSheet>
  );
}
