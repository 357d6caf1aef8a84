import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../contexts/AuthContext';
import { useSwitchMembership } from '../../hooks/useAccount';
import { useRunAction } from '../../hooks/useRunAction';
import { ROLE_LABELS } from '../../utils/roles';
import { useDisclosure } from '../modals';
import { Badge, Icon, ListRow, RowGroup, Section } from '../ui';
import AddRoleSheet, { getAddableRoles } from './AddRoleSheet';

const ROLE_ICONS = {
  agentAdmin: 'business-outline',
  agentStaff: 'business-outline',
  landlord: 'home-outline',
  tenant: 'key-outline',
  supplier: 'hammer-outline',
};

export default function RolesSection() {
  const navigation = useNavigation();
  const { user } = useAuth();
  const runAction = useRunAction();
  const switchMembership = useSwitchMembership();
  const addRoleSheet = useDisclosure();

  function switchRole({ id, role }) {
    const successMessage = `Switched to ${ROLE_LABELS[role].toLowerCase()}.`;
    return runAction(() => switchMembership.mutateAsync({ membershipId: id }), { successMessage });
  }

  function renderMembership(membership) {
    const isActive = membership.id === user.membershipId;
    return (
      <ListRow
        key={membership.id}
        icon={ROLE_ICONS[membership.role]}
        tone={isActive ? 'success' : 'neutral'}
        title={ROLE_LABELS[membership.role]}
        subtitle={membership.agencyName ?? membership.supplierName}
        trailing={
          isActive ? <Badge label="In use" tone="success" /> : <Icon name="swap-horizontal" color="primary" />
        }
        onPress={isActive || switchMembership.isPending ? undefined : () => switchRole(membership)}
      />
    );
  }

  return (
    <Section title="Your roles">
      <RowGroup>
        {user.memberships.map(renderMembership)}
        {getAddableRoles(user).length > 0 && (
          <ListRow icon="add" tone="neutral" title="Add a role" onPress={addRoleSheet.open} />
        )}
        <ListRow
          icon="mail-open-outline"
          tone="neutral"
          title="I have an invite"
          onPress={() => navigation.navigate('InviteLink')}
        />
      </RowGroup>
      <AddRoleSheet {...addRoleSheet.sheetProps} />
    </Section>
  );
}
