import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../contexts/AuthContext';
import { useEndAppointment, useRemoveOwnerAccess } from '../../hooks/useAppointments';
import { useContactLinks } from '../../hooks/useContactLinks';
import { useCreateInvite } from '../../hooks/useInvites';
import { useRunAction } from '../../hooks/useRunAction';
import { formatContactDetails } from '../../utils/text';
import { ActionSheet, useDisclosure } from '../modals';
import useEraseContactAction from '../privacy/useEraseContactAction';
import { AppText, Avatar, Button, ListCard } from '../ui';
import useInviteActions, { describeInvite } from './useInviteActions';

function describeAccess(owner, invite) {
  if (owner.userId) return { badge: { label: 'Has access', tone: 'success' } };
  return invite ? describeInvite(invite) : { badge: { label: 'Not invited', tone: 'neutral' } };
}

/** An agent's view of a property's owner. */
export default function OwnerCard({ property, management: { owner, ownerInvite } }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const menu = useDisclosure();
  const runAction = useRunAction();
  const createInvite = useCreateInvite();
  const endAppointment = useEndAppointment();
  const removeOwnerAccess = useRemoveOwnerAccess();
  const inviteActions = useInviteActions(ownerInvite);
  const { getContactActions } = useContactLinks();
  const eraseAction = useEraseContactAction(owner);
  if (!owner) return <AppText>No owner has been chosen yet.</AppText>;
  if (owner.erasedAt) {
    const openOwnerChoice = () =>
      navigation.navigate('PropertyEdit', { propertyId: property.id, section: 'owner' });
    return (
      <ListCard
        icon="person-outline"
        tone="neutral"
        title={owner.name}
        subtitle="Their details were erased. A new agreement needs a new owner."
        onPress={property.status === 'active' ? openOwnerChoice : undefined}
      />
    );
  }

  const openOwnerForm = (params) => navigation.navigate('OwnerForm', { propertyId: property.id, ...params });

  function inviteOwner() {
    if (!owner.email) return openOwnerForm({ shouldInvite: true });
    return runAction(
      () => createInvite.mutateAsync({ email: owner.email, role: 'landlord', contactId: owner.id }),
      {
        confirmation: {
          title: `Invite ${owner.name}?`,
          message: `We’ll email ${owner.email}. They will be able to see and work on their own properties, and no others.`,
          confirmLabel: 'Send invite',
        },
        successMessage: 'Invite sent.',
      },
    );
  }

  function confirmAccessRemoval() {
    return runAction(() => removeOwnerAccess.mutateAsync(property.id), {
      confirmation: {
        title: 'Remove this person’s access?',
        message: `${owner.email} will no longer see any of ${owner.name}’s properties with your agency. If the address for notices matches the one in their account, you will be asked for it again.`,
        confirmLabel: 'Remove access',
        isDestructive: true,
      },
      successMessage: 'Access removed.',
    });
  }

  async function confirmEnding() {
    const hasEnded = await runAction(() => endAppointment.mutateAsync(property.id), {
      confirmation: {
        title: 'End this appointment?',
        message: `Your agency loses access to this property straight away, with its tenancies and documents. They stay with ${owner.name}.`,
        confirmLabel: 'End appointment',
        isDestructive: true,
      },
      successMessage: 'The appointment has ended.',
    });
    if (hasEnded) navigation.popToTop();
  }

  const accessActions = [
    {
      icon: 'person-remove-outline',
      title: 'Remove their access',
      isDestructive: true,
      onPress: confirmAccessRemoval,
    },
    { icon: 'exit-outline', title: 'End the appointment', isDestructive: true, onPress: confirmEnding },
  ];
  const actions = [
    ...getContactActions(owner),
    { icon: 'create-outline', title: 'Edit their details', onPress: () => openOwnerForm() },
    ...inviteActions,
    ...(owner.userId && user.role === 'agentAdmin' ? accessActions : []),
    !owner.userId && eraseAction,
  ];

  return (
    <>
      <ListCard
        leading={<Avatar name={owner.name} tone="info" />}
        title={owner.name}
        subtitle={formatContactDetails(owner)}
        onPress={menu.open}
        {...describeAccess(owner, ownerInvite)}
      />
      {!owner.userId && !ownerInvite && (
        <Button
          title="Invite the owner"
          icon="mail-outline"
          variant="tinted"
          isCompact
          onPress={inviteOwner}
        />
      )}
      <ActionSheet title={owner.name} actions={actions} {...menu.sheetProps} />
    </>
  );
}
