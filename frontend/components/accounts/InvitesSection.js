import { useInvites } from '../../hooks/useInvites';
import { ROLE_LABELS } from '../../utils/roles';
import { ActionSheet, useDisclosure } from '../modals';
import { Button, ListCard, Section } from '../ui';
import useInviteActions, { describeInvite } from './useInviteActions';

/** The pending and expired invites for `roles`, with Resend and Revoke. Renders nothing without any. */
export default function InvitesSection({ roles }) {
  const invitesQuery = useInvites(roles);
  if (invitesQuery.items.length === 0) return null;

  return (
    <Section title="Invites">
      {invitesQuery.items.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      {invitesQuery.hasNextPage && (
        <Button title="Show more" variant="link" isCompact onPress={() => invitesQuery.fetchNextPage()} />
      )}
    </Section>
  );
}

function InviteCard({ invite }) {
  const menu = useDisclosure();
  const actions = useInviteActions(invite);

  return (
    <>
      <ListCard
        icon="mail-outline"
        tone="warning"
        title={invite.email}
        subtitle={invite.supplierName ?? ROLE_LABELS[invite.role]}
        onPress={menu.open}
        {...describeInvite(invite)}
      />
      <ActionSheet title={invite.email} actions={actions} {...menu.sheetProps} />
    </>
  );
}
