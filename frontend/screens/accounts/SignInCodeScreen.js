import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import SignInToolsSlot from '../../components/accounts/SignInToolsSlot';
import { CodeField, FormErrorBanner, ResendButton, useZodForm } from '../../components/forms';
import { Button, Heading, IconBox, Screen } from '../../components/ui';
import { useToast } from '../../contexts/ToastContext';
import { useSignIn } from '../../hooks/useSignIn';
import { setServerErrors } from '../../services/formErrors';

const codeSchema = z.object({ code: z.string().length(6, 'Enter all 6 digits.') });

/** `route.params` holds `email`, with any of `name`, `role`, `agencyName` and `inviteToken`. */
export default function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const { requestCode, verifyCode } = useSignIn();
  const { showToast } = useToast();
  const form = useZodForm(codeSchema, { code: '' });
  const { isSubmitting } = useFormState({ control: form.control });

  const submitForm = form.createSubmitHandler(({ code }) => verifyCode({ ...route.params, code }));

  async function resendCode() {
    try {
      await requestCode(email);
      form.reset();
      showToast('We’ve sent you a new code.');
    } catch (error) {
      setServerErrors(form, error);
    }
  }

  return (
    <Screen
      title="Check your email"
      footer={
        <>
          <FormErrorBanner control={form.control} />
          <Button title="Continue" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <IconBox icon="mail-unread-outline" size={56} />
      <Heading
        title="Enter your code"
        message={`We sent a 6-digit code to ${email}. It works for 10 minutes.`}
      />
      <CodeField control={form.control} name="code" onComplete={submitForm} />
      <ResendButton onResend={resendCode} />
      <SignInToolsSlot email={email} />
    </Screen>
  );
}
