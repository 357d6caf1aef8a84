import { useRef } from 'react';
import { z } from 'zod';

import { useAuth } from '../../contexts/AuthContext';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useUpdateOwner } from '../../hooks/useAppointments';
import { toAddressValues } from '../../utils/addresses';
import { addressSchema } from '../../utils/fieldSchemas';
import { isAgent } from '../../utils/roles';
import { AddressFields, FormSheet, useZodForm } from '../forms';
import { AppText } from '../ui';

const formSchema = z.object({ address: addressSchema });

/** Takes the `sheetProps` of `useLandlordAddressPrompt`. `onFinish(isSaved)` runs once it has closed. */
export default function LandlordAddressSheet({ landlordId, landlordName, onFinish, ...sheetProps }) {
  const { user } = useAuth();
  const profileMutation = useUpdateProfile();
  const ownerMutation = useUpdateOwner();
  const form = useZodForm(formSchema, { address: toAddressValues() });
  const isSavedRef = useRef(false);

  async function saveAddress({ address }) {
    if (isAgent(user)) await ownerMutation.mutateAsync({ id: landlordId, address });
    else await profileMutation.mutateAsync({ address });
    isSavedRef.current = true;
  }

  function reportOutcome() {
    onFinish(isSavedRef.current);
    isSavedRef.current = false;
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title={isAgent(user) ? 'The landlord’s address' : 'Your address'}
      subtitle={isAgent(user) ? landlordName : undefined}
      submitLabel="Save and continue"
      onSubmit={saveAddress}
      onClosed={reportOutcome}
    >
      <AppText>The law says tenants must be told where to write to their landlord. We only ask once.</AppText>
      <AddressFields control={form.control} />
    </FormSheet>
  );
}
