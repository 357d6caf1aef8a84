import InviteAcceptance from '../../components/accounts/InviteAcceptance';
import InviteAddressMismatch from '../../components/accounts/InviteAddressMismatch';
import { EmptyState, QueryScreen, Screen } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { usePendingLink } from '../../contexts/PendingLinkContext';
import { useInvitePreview } from '../../hooks/useInvites';
import { getErrorMessage } from '../../services/errorMessages';

const TITLE = 'Your invite';

function describeUnusableInvite({ status, inviterName, email }) {
  const statesByStatus = {
    accepted: {
      illustration: 'done',
      title: 'This invite has been used',
      message: `It was accepted by ${email}. If that’s you, there’s no need to open it again.`,
    },
    expired: {
      illustration: 'locked',
      tone: 'warning',
      title: 'This invite has expired',
      message: `Invites last for 7 days. Ask ${inviterName} to send you a new one.`,
    },
    revoked: {
      illustration: 'locked',
      tone: 'neutral',
      title: 'This invite no longer works',
      message: `It was cancelled or replaced. Look for a newer email, or ask ${inviterName}.`,
    },
  };
  return statesByStatus[status];
}

export default function InviteScreen({ navigation, route }) {
  const { token } = route.params;
  const { user } = useAuth();
  const { setPendingPath } = usePendingLink();
  const inviteQuery = useInvitePreview(token);

  function openSignIn() {
    setPendingPath(null);
    navigation.navigate('SignIn');
  }

  function renderInvite(invite) {
    if (invite.status === 'pending') {
      const PendingInvite = user && user.email !== invite.email ? InviteAddressMismatch : InviteAcceptance;
      return <PendingInvite invite={invite} token={token} />;
    }
    return renderUnusableInvite(describeUnusableInvite(invite));
  }

  function renderUnusableInvite(emptyStateProps) {
    const action = user
      ? { title: 'Go to Home', onPress: () => navigation.popToTop() }
      : { title: 'Sign in', onPress: openSignIn };
    return (
      <Screen title={TITLE}>
        <EmptyState {...emptyStateProps} action={action} />
      </Screen>
    );
  }

  if (inviteQuery.error?.status === 404) {
    return renderUnusableInvite({
      illustration: 'search',
      tone: 'neutral',
      title: 'Invite not found',
      message: getErrorMessage(inviteQuery.error),
    });
  }

  return (
    <QueryScreen query={inviteQuery} title={TITLE}>
      {renderInvite}
    </QueryScreen>
  );
}
