import { z } from 'zod';

import { AddressFields, FormScreen, TextField, useZodForm } from '../../components/forms';
import { Heading, KeyValueRow, QueryScreen, RowGroup } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { usePropertyManagement, useUpdateOwner } from '../../hooks/useAppointments';
import { useCreateInvite } from '../../hooks/useInvites';
import { optionalAddressSchema } from '../../utils/accountSchemas';
import { toAddressValues } from '../../utils/addresses';
import { createOptionalSchema, emailSchema, nameSchema, phoneSchema } from '../../utils/fieldSchemas';

const TITLE = 'Owner’s details';

const ownerSchema = z.object({
  name: nameSchema,
  email: createOptionalSchema(emailSchema),
  phone: createOptionalSchema(phoneSchema),
  address: optionalAddressSchema,
});
const invitedOwnerSchema = ownerSchema.extend({ email: emailSchema });

/** Edits the owner of `route.params.propertyId`. With `shouldInvite`, saving also invites them. */
export default function OwnerFormScreen({ route }) {
  const { propertyId, shouldInvite } = route.params;

  return (
    <QueryScreen query={usePropertyManagement(propertyId)} title={TITLE}>
      {({ owner }) => <OwnerForm owner={owner} shouldInvite={shouldInvite} />}
    </QueryScreen>
  );
}

function OwnerForm({ owner, shouldInvite }) {
  const { showToast } = useToast();
  const updateOwner = useUpdateOwner();
  const createInvite = useCreateInvite();
  const form = useZodForm(shouldInvite ? invitedOwnerSchema : ownerSchema, {
    name: owner.name,
    email: owner.email ?? '',
    phone: owner.phone ?? '',
    address: toAddressValues(owner.address),
  });

  async function saveOwner(changes) {
    await updateOwner.mutateAsync({ id: owner.id, ...changes });
    if (shouldInvite)
      await createInvite.mutateAsync({ email: changes.email, role: 'landlord', contactId: owner.id });
    showToast(shouldInvite ? 'Invite sent.' : 'Owner’s details saved.');
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      submitLabel={shouldInvite ? 'Save and invite' : 'Save'}
      onSubmit={saveOwner}
    >
      <TextField
        control={form.control}
        name="name"
        label="Legal name"
        kind="words"
        hint="A person or a company, as it should appear on agreements."
      />
      {owner.userId ? (
        <RowGroup>
          <KeyValueRow label="Signs in with" value={owner.email} />
        </RowGroup>
      ) : (
        <TextField
          control={form.control}
          name="email"
          label="Email address"
          kind="email"
          autoComplete="off"
          isOptional={!shouldInvite}
        />
      )}
      <TextField
        control={form.control}
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="off"
        isOptional
      />
      <Heading
        title="Address for notices"
        message="Needed before you create an agreement or serve a notice."
      />
      <AddressFields control={form.control} />
    </FormScreen>
  );
}
