import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useAuth } from '../../contexts/AuthContext';
import { useAddMembership } from '../../hooks/useAccount';
import { agencyNameSchema } from '../../utils/accountSchemas';
import { nameSchema } from '../../utils/fieldSchemas';
import { isAgent } from '../../utils/roles';
import { FormSheet, OptionCardsField, TextField, useZodForm } from '../forms';
import NameField from './NameField';

const ROLE_OPTIONS = [
  { value: 'landlord', label: 'Landlord', icon: 'home-outline', description: 'Manage homes that you own.' },
  {
    value: 'agentAdmin',
    label: 'Letting agency',
    icon: 'business-outline',
    description: 'Set up a new agency.',
  },
];

const roleSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('landlord'), name: nameSchema }),
  z.object({ role: z.literal('agentAdmin'), name: nameSchema, agencyName: agencyNameSchema }),
]);

/** Return the options of the roles that `user` can register and does not have. */
export function getAddableRoles({ memberships }) {
  return ROLE_OPTIONS.filter(
    ({ value }) => !memberships.some(value === 'landlord' ? ({ role }) => role === value : isAgent),
  );
}

export default function AddRoleSheet(sheetProps) {
  const { user } = useAuth();
  const addMembership = useAddMembership();
  const options = getAddableRoles(user);
  const form = useZodForm(roleSchema, { role: options[0]?.value, name: user.name, agencyName: '' });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title="Add a role"
      subtitle="Each role keeps its records separate."
      submitLabel="Add role"
      onSubmit={({ name, ...registration }) =>
        addMembership.mutateAsync({ ...registration, name: !user.name && name })
      }
    >
      <OptionCardsField control={form.control} name="role" label="Role" options={options} />
      {!user.name && <NameField control={form.control} />}
      {role === 'agentAdmin' && (
        <TextField control={form.control} name="agencyName" label="Agency name" kind="words" isLast />
      )}
    </FormSheet>
  );
}
