import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { useAuth } from '../../contexts/AuthContext';
import { useToast } from '../../contexts/ToastContext';
import { useAcceptInvite } from '../../hooks/useAccount';
import { useSignIn } from '../../hooks/useSignIn';
import { nameSchema } from '../../utils/fieldSchemas';
import { isAgent } from '../../utils/roles';
import { FormErrorBanner, useZodForm } from '../forms';
import { AppText, Button, Screen } from '../ui';
import InviteSummary from './InviteSummary';
import NameField from './NameField';

const namedSchema = z.object({ name: nameSchema });
const emptySchema = z.object({});

/** A pending invite. Signed out, accepting it starts with a code sent to the invited address. */
export default function InviteAcceptance({ invite, token }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const { showToast } = useToast();
  const { requestCode } = useSignIn();
  const acceptInvite = useAcceptInvite();
  // An invite to any other role already holds a name.
  const needsName = isAgent(invite) && !user?.name;
  const form = useZodForm(needsName ? namedSchema : emptySchema, { name: '' });

  const submitForm = form.createSubmitHandler(async (values) => {
    if (user) {
      const { membershipId } = await acceptInvite.mutateAsync({ token, ...values });
      showToast('Invite accepted.');
      if (membershipId === user.membershipId) navigation.popToTop();
    } else {
      await requestCode(invite.email);
      navigation.navigate('SignInCode', { email: invite.email, inviteToken: token, ...values });
    }
  });

  return (
    <Screen
      title="Your invite"
      footer={
        <>
          <FormErrorBanner control={form.control} />
          <Button title="Accept invite" onPress={submitForm} />
        </>
      }
    >
      <InviteSummary invite={invite} />
      {needsName && <NameField control={form.control} onSubmitEditing={submitForm} />}
      {!user && <AppText align="center">We’ll email you a 6-digit code to confirm that it’s you.</AppText>}
    </Screen>
  );
}
