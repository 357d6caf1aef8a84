import { z } from 'zod';

import { AddressFields, FormScreen, useZodForm } from '../../components/forms';
import { Callout } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { useToast } from '../../contexts/ToastContext';
import { useUpdateProfile } from '../../hooks/useAccount';
import { toAddressValues } from '../../utils/addresses';
import { addressSchema } from '../../utils/fieldSchemas';

const noticeAddressSchema = z.object({ address: addressSchema });

export default function NoticeAddressScreen() {
  const { user } = useAuth();
  const { showToast } = useToast();
  const updateProfile = useUpdateProfile();
  const form = useZodForm(noticeAddressSchema, { address: toAddressValues(user.address) });

  async function saveAddress(changes) {
    await updateProfile.mutateAsync(changes);
    showToast('Address saved.');
  }

  return (
    <FormScreen form={form} title="Address for notices" submitLabel="Save" onSubmit={saveAddress}>
      <Callout message="Your tenants see this on agreements and notices, and can serve notices on you here. For homes in England, it must be in England or Wales." />
      <AddressFields control={form.control} />
    </FormScreen>
  );
}
