import { z } from 'zod';

import NameField from '../../components/accounts/NameField';
import { FormScreen, TextField, useZodForm } from '../../components/forms';
import { KeyValueRow, RowGroup } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { useToast } from '../../contexts/ToastContext';
import { useUpdateProfile } from '../../hooks/useAccount';
import { createOptionalSchema, nameSchema, phoneSchema } from '../../utils/fieldSchemas';

const profileSchema = z.object({ name: nameSchema, phone: createOptionalSchema(phoneSchema) });

export default function ProfileScreen() {
  const { user } = useAuth();
  const { showToast } = useToast();
  const updateProfile = useUpdateProfile();
  const form = useZodForm(profileSchema, { name: user.name, phone: user.phone ?? '' });

  async function saveProfile(changes) {
    await updateProfile.mutateAsync(changes);
    showToast('Profile saved.');
  }

  return (
    <FormScreen form={form} title="Your profile" submitLabel="Save" onSubmit={saveProfile}>
      <NameField control={form.control} />
      <TextField control={form.control} name="phone" label="Phone" kind="phone" isOptional isLast />
      <RowGroup>
        <KeyValueRow label="You sign in with" value={user.email} />
      </RowGroup>
    </FormScreen>
  );
}
