import { useNetwork } from '../../contexts/NetworkContext';
import { useInviteImported } from '../../hooks/useImports';
import { useRunAction } from '../../hooks/useRunAction';
import { formatCount } from '../../utils/text';
import { AppText, Badge, Button, Card } from '../ui';

const BENEFITS = {
  tenant: 'They can report repairs, read their documents and message you.',
  landlord: 'They can see and manage their own properties.',
};

export default function InviteCard({ importId, role, count, invitedAt }) {
  const { isOnline } = useNetwork();
  const runAction = useRunAction();
  const invite = useInviteImported();
  if (count === 0) return null;
  const people = formatCount(count, role, `${role}s`);

  function sendInvites() {
    return runAction(() => invite.mutateAsync({ importId, role }), {
      confirmation: {
        title: `Invite ${people}?`,
        message: 'Each gets an email with a link to join Fanlight.',
        confirmLabel: 'Send invites',
        icon: 'mail-outline',
      },
      successMessage: 'The invites are on their way.',
    });
  }

  return (
    <Card title={`${people} with an email`} accessory={invitedAt && <Badge label="Invited" tone="success" />}>
      <AppText>{BENEFITS[role]}</AppText>
      {!invitedAt && (
        <Button
          title={`Invite ${role}s`}
          icon="mail-outline"
          variant="tinted"
          isDisabled={!isOnline}
          onPress={sendInvites}
        />
      )}
    </Card>
  );
}
