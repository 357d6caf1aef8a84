import { useAuth } from '../../contexts/AuthContext';
import { useChangeStaffRole, useRemoveStaff } from '../../hooks/useAgency';
import { useRunAction } from '../../hooks/useRunAction';
import { ActionSheet, useDisclosure } from '../modals';
import { Avatar, ListCard } from '../ui';

const REVOKED_INVITES_NOTE = 'Any team invites that they sent and nobody has accepted are revoked.';

export default function StaffMemberCard({ member }) {
  const { user } = useAuth();
  const menu = useDisclosure();
  const runAction = useRunAction();
  const changeStaffRole = useChangeStaffRole();
  const removeStaff = useRemoveStaff();
  const name = member.name || member.email;
  const isAdmin = member.role === 'agentAdmin';
  const isCurrentUser = member.id === user.id;

  function changeRole() {
    const role = isAdmin ? 'agentStaff' : 'agentAdmin';
    const confirmation = isAdmin
      ? {
          title: `Make ${name} staff?`,
          message: `They will no longer manage the team or the branding. ${REVOKED_INVITES_NOTE}`,
          confirmLabel: 'Make staff',
        }
      : {
          title: `Make ${name} an admin?`,
          message: 'They will be able to change the branding, and invite or remove anyone, including you.',
          confirmLabel: 'Make admin',
        };
    return runAction(() => changeStaffRole.mutateAsync({ userId: member.id, role }), {
      confirmation,
      successMessage: `${name} is now ${isAdmin ? 'staff' : 'an admin'}.`,
    });
  }

  function removeMember() {
    const consequence = 'They lose access straight away. Their past work stays with the agency.';
    const confirmation = isCurrentUser
      ? { title: 'Leave this agency?', message: 'You lose access straight away.', confirmLabel: 'Leave' }
      : {
          title: `Remove ${name}?`,
          message: isAdmin ? `${consequence} ${REVOKED_INVITES_NOTE}` : consequence,
          confirmLabel: 'Remove',
        };
    return runAction(() => removeStaff.mutateAsync(member.id), {
      confirmation: { ...confirmation, isDestructive: true },
      successMessage: `${name} has been removed.`,
    });
  }

  const actions = [
    {
      icon: 'shield-checkmark-outline',
      title: isAdmin ? 'Change to staff' : 'Make an admin',
      onPress: changeRole,
    },
    {
      icon: 'person-remove-outline',
      title: isCurrentUser ? 'Leave the agency' : 'Remove from the team',
      isDestructive: true,
      onPress: removeMember,
    },
  ];

  return (
    <>
      <ListCard
        leading={<Avatar name={member.name} tone={isAdmin ? 'success' : 'info'} />}
        title={isCurrentUser ? `${name} (you)` : name}
        subtitle={member.email}
        badge={isAdmin ? { label: 'Admin', tone: 'success' } : { label: 'Staff', tone: 'info' }}
        onPress={user.role === 'agentAdmin' ? menu.open : undefined}
      />
      <ActionSheet title={name} subtitle={member.email} actions={actions} {...menu.sheetProps} />
    </>
  );
}
