import { z } from 'zod';

import RequestCodeScreen from '../../components/accounts/RequestCodeScreen';
import SignInToolsSlot from '../../components/accounts/SignInToolsSlot';
import { useZodForm } from '../../components/forms';
import { BrandMark, Heading } from '../../components/ui';
import { emailSchema } from '../../utils/fieldSchemas';

const signInSchema = z.object({ email: emailSchema });

export default function SignInScreen() {
  const form = useZodForm(signInSchema, { email: '' });

  return (
    <RequestCodeScreen form={form} title="Sign in" tools={<SignInToolsSlot />}>
      <BrandMark size={72} />
      <Heading
        title="Welcome back"
        message="Use the email address that you registered or were invited with."
      />
    </RequestCodeScreen>
  );
}
