import { z } from 'zod';

import NameField from '../../components/accounts/NameField';
import RequestCodeScreen from '../../components/accounts/RequestCodeScreen';
import { TextField, useZodForm } from '../../components/forms';
import { Heading } from '../../components/ui';
import { agencyNameSchema } from '../../utils/accountSchemas';
import { emailSchema, nameSchema } from '../../utils/fieldSchemas';

const landlordSchema = z.object({ name: nameSchema, email: emailSchema });
const agencySchema = landlordSchema.extend({ agencyName: agencyNameSchema });

export default function RegisterScreen({ route }) {
  const { role } = route.params;
  const isAgency = role === 'agentAdmin';
  const form = useZodForm(isAgency ? agencySchema : landlordSchema, { name: '', agencyName: '', email: '' });

  return (
    <RequestCodeScreen form={form} extraParams={{ role }} title="Create your account">
      {isAgency ? (
        <Heading title="Set up your agency" message="You’ll be its admin, and can invite your team next." />
      ) : (
        <Heading title="Let your own homes" message="You can appoint an agency later if you want one." />
      )}
      <NameField control={form.control} />
      {isAgency && <TextField control={form.control} name="agencyName" label="Agency name" kind="words" />}
    </RequestCodeScreen>
  );
}
