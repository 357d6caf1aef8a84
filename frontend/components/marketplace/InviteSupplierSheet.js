import { z } from 'zod';

import { useToast } from '../../contexts/ToastContext';
import { useCreateInvite } from '../../hooks/useInvites';
import { emailSchema, nameSchema } from '../../utils/fieldSchemas';
import { FormSheet, TextField, useZodForm } from '../forms';

const inviteSchema = z.object({ supplierName: nameSchema, email: emailSchema });

export default function InviteSupplierSheet(sheetProps) {
  const { showToast } = useToast();
  const createInvite = useCreateInvite();
  const form = useZodForm(inviteSchema, { supplierName: '', email: '' });
  const { control } = form;

  async function inviteSupplier(values) {
    await createInvite.mutateAsync({ ...values, role: 'supplier' });
    showToast(`Invite sent to ${values.email}.`);
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title="Invite your supplier"
      subtitle="Once they join, they’re approved for your properties."
      submitLabel="Send invite"
      onSubmit={inviteSupplier}
    >
      <TextField control={control} name="supplierName" label="Business name" kind="words" />
      <TextField
        control={control}
        name="email"
        label="Email address"
        kind="email"
        autoComplete="off"
        isLast
      />
    </FormSheet>
  );
}
