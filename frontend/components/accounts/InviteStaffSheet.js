import { z } from 'zod';

import { useToast } from '../../contexts/ToastContext';
import { useCreateInvite } from '../../hooks/useInvites';
import { emailSchema } from '../../utils/fieldSchemas';
import { FormSheet, OptionCardsField, TextField, useZodForm } from '../forms';

const ROLE_OPTIONS = [
  { value: 'agentStaff', label: 'Staff', description: 'Works on all of the agency’s properties.' },
  { value: 'agentAdmin', label: 'Admin', description: 'Also manages the team and the branding.' },
];

const inviteSchema = z.object({ email: emailSchema, role: z.string() });

export default function InviteStaffSheet(sheetProps) {
  const { showToast } = useToast();
  const createInvite = useCreateInvite();
  const form = useZodForm(inviteSchema, { email: '', role: 'agentStaff' });

  async function sendInvite(invite) {
    await createInvite.mutateAsync(invite);
    showToast(`Invite sent to ${invite.email}.`);
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title="Invite a colleague"
      subtitle="They get a link that works once, for 7 days."
      submitLabel="Send invite"
      onSubmit={sendInvite}
    >
      <TextField
        control={form.control}
        name="email"
        label="Email address"
        kind="email"
        autoComplete="off"
        isLast
      />
      <OptionCardsField control={form.control} name="role" label="Role" options={ROLE_OPTIONS} />
    </FormSheet>
  );
}
