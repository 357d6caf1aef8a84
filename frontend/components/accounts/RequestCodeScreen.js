import { useNavigation } from '@react-navigation/native';

import { useSignIn } from '../../hooks/useSignIn';
import { FormErrorBanner, TextField } from '../forms';
import { Button, Screen } from '../ui';

/**
 * A screen whose `form` has an `email` field after `children`. Submitting emails a code and opens
 * the code screen with the form's values and `extraParams`.
 */
export default function RequestCodeScreen({ form, extraParams, tools, children, ...screenProps }) {
  const navigation = useNavigation();
  const { requestCode } = useSignIn();

  const submitForm = form.createSubmitHandler(async (values) => {
    await requestCode(values.email);
    navigation.navigate('SignInCode', { ...values, ...extraParams });
  });

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <FormErrorBanner control={form.control} />
          <Button title="Email me a code" onPress={submitForm} />
        </>
      }
    >
      {children}
      <TextField
        control={form.control}
        name="email"
        label="Email address"
        kind="email"
        hint="We’ll email you a 6-digit code. There’s no password to remember."
        isLast
        onSubmitEditing={submitForm}
      />
      {tools}
    </Screen>
  );
}
