import { SwitchField } from '../forms';

export default function EmailServiceField({ control }) {
  return (
    <SwitchField
      control={control}
      name="allowsEmailService"
      icon="mail-outline"
      label="Notices by email"
      description="Turn on only if the signed agreement says that notices may be served by email."
    />
  );
}
