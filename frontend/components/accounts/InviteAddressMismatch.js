import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../contexts/AuthContext';
import { usePendingLink } from '../../contexts/PendingLinkContext';
import { useConfirmSignOut } from '../../hooks/useOfflineQueue';
import { EmptyState, Screen } from '../ui';

/** A pending invite that was opened in the session of another address. */
export default function InviteAddressMismatch({ invite, token }) {
  const navigation = useNavigation();
  const { user, signOut } = useAuth();
  const { setPendingPath } = usePendingLink();
  const confirmSignOut = useConfirmSignOut();

  async function switchAddress() {
    if (!(await confirmSignOut())) return;
    setPendingPath(`invites/${token}`);
    await signOut();
  }

  return (
    <Screen title="Your invite">
      <EmptyState
        illustration="people"
        tone="warning"
        title="This invite is for another address"
        message={`It was sent to ${invite.email}, and you’re signed in as ${user.email}.`}
        action={{ title: 'Use the invited address', onPress: switchAddress }}
        secondaryAction={{ title: 'Stay signed in', onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}
