import { z } from 'zod';

import { TextField, useZodForm } from '../../components/forms';
import { Button, Heading, IconBox, Screen } from '../../components/ui';
import { parseInviteToken } from '../../utils/links';

const linkSchema = z.object({
  token: z
    .string()
    .transform(parseInviteToken)
    .pipe(z.string('Paste the whole link from your invite email.')),
});

export default function InviteLinkScreen({ navigation }) {
  const form = useZodForm(linkSchema, { token: '' });
  const submitForm = form.createSubmitHandler(({ token }) => navigation.navigate('Invite', { token }));

  return (
    <Screen title="I have an invite" footer={<Button title="Open invite" onPress={submitForm} />}>
      <IconBox icon="mail-open-outline" size={56} />
      <Heading
        title="Open the email on this phone"
        message="Tap “Accept the invite” in it and you’ll come straight back here. Or copy that link and paste it below."
      />
      <TextField
        control={form.control}
        name="token"
        label="Invite link"
        hint="No email? Check your junk folder, or ask your agent or landlord to send it again."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
