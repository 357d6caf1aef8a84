import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../../contexts/ToastContext';
import { useTenancyAction } from '../../../hooks/useTenancies';
import { getErrorMessage } from '../../../services/errorMessages';
import { formatCount } from '../../../utils/text';
import { Button, Callout } from '../../ui';

function needsInvite({ email, hasAccount, inviteStatus }) {
  return Boolean(email) && !hasAccount && inviteStatus !== 'pending';
}

/** The wizard's last actions, which end on Tenancy Detail. */
export default function InviteButtons({ tenancy }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const invitation = useTenancyAction(tenancy.id, 'invites');
  const inviteCount = tenancy.tenants.filter(needsInvite).length;

  // `popTo` replaces the wizard if Tenancy Detail is not already below it.
  const openDetail = () => navigation.popTo('TenancyDetail', { tenancyId: tenancy.id });

  function sendInvites() {
    invitation.mutate(undefined, {
      onSuccess() {
        showToast(`${formatCount(inviteCount, 'invite')} sent.`);
        openDetail();
      },
    });
  }

  if (inviteCount === 0) return <Button title="Finish" onPress={openDetail} />;
  return (
    <>
      {invitation.isError && <Callout tone="danger" message={getErrorMessage(invitation.error)} />}
      <Button
        title={inviteCount === 1 ? 'Send invite' : 'Send invites'}
        icon="paper-plane-outline"
        isBusy={invitation.isPending}
        onPress={sendInvites}
      />
      <Button title="Not now" variant="link" isCompact onPress={openDetail} />
    </>
  );
}
