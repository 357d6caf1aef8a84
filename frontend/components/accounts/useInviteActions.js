import { useResendInvite, useRevokeInvite } from '../../hooks/useInvites';
import { useRunAction } from '../../hooks/useRunAction';
import { formatDate } from '../../utils/dates';

/** Return the ListRow props that show the state of a pending or expired `invite`. */
export function describeInvite({ status, expiresAt }) {
  return status === 'expired'
    ? { badge: { label: 'Invite expired', tone: 'danger' } }
    : { badge: { label: 'Invited', tone: 'warning' }, caption: `Until ${formatDate(expiresAt)}` };
}

/** Return the ActionSheet actions of `invite`; none if it is null. */
export default function useInviteActions(invite) {
  const runAction = useRunAction();
  const resendInvite = useResendInvite();
  const revokeInvite = useRevokeInvite();
  if (!invite) return [];

  return [
    {
      icon: 'paper-plane-outline',
      title: 'Resend invite',
      subtitle: 'The earlier link stops working.',
      onPress: () =>
        runAction(() => resendInvite.mutateAsync(invite.id), { successMessage: 'Invite sent again.' }),
    },
    {
      icon: 'close-circle-outline',
      title: 'Revoke invite',
      isDestructive: true,
      onPress: () =>
        runAction(() => revokeInvite.mutateAsync(invite.id), {
          confirmation: {
            title: 'Revoke this invite?',
            message: `The link sent to ${invite.email} will stop working.`,
            confirmLabel: 'Revoke',
            isDestructive: true,
          },
          successMessage: 'Invite revoked.',
        }),
    },
  ];
}
