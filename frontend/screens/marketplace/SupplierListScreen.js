import InvitesSection from '../../components/accounts/InvitesSection';
import InviteSupplierSheet from '../../components/marketplace/InviteSupplierSheet';
import { useDisclosure } from '../../components/modals';
import { Button, IconButton, ListCard, PagedList, Screen } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { SERVICE_TYPES } from '../../data/serviceTypes';
import { useOwnSuppliers, useWithdrawApproval } from '../../hooks/useMarketplace';
import { useRunAction } from '../../hooks/useRunAction';
import { canInviteSupplier } from '../../utils/marketplace';

const INVITE_ROLES = ['supplier'];

export default function SupplierListScreen() {
  const canManage = canInviteSupplier(useAuth().user);
  const suppliersQuery = useOwnSuppliers();
  const inviteSheet = useDisclosure();

  return (
    <Screen
      title="Your suppliers"
      isScrollable={false}
      footer={
        canManage && (
          <Button title="Invite your supplier" icon="person-add-outline" onPress={inviteSheet.open} />
        )
      }
    >
      <PagedList
        query={suppliersQuery}
        header={canManage && <InvitesSection roles={INVITE_ROLES} />}
        renderItem={({ item }) => <SupplierCard supplier={item} canManage={canManage} />}
        emptyState={{
          illustration: 'people',
          title: 'No suppliers have joined yet',
          message: canManage
            ? 'Invite the engineers, clerks and cleaners that you already use.'
            : 'Ask an admin at your agency to invite your supplier.',
        }}
      />
      <InviteSupplierSheet {...inviteSheet.sheetProps} />
    </Screen>
  );
}

function SupplierCard({ supplier, canManage }) {
  const runAction = useRunAction();
  const withdrawApproval = useWithdrawApproval();
  const { id, name, serviceTypes, coverageAreas } = supplier;

  function removeSupplier() {
    return runAction(() => withdrawApproval.mutateAsync(id), {
      confirmation: {
        title: `Remove ${name}?`,
        message: supplier.approved
          ? 'They stay in the marketplace, because Fanlight has approved them for everybody.'
          : 'Their prices leave your marketplace. Open orders carry on.',
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      successMessage: 'Supplier removed.',
    });
  }

  return (
    <ListCard
      icon="briefcase-outline"
      title={name}
      subtitle={serviceTypes.map((type) => SERVICE_TYPES[type].label).join(', ') || 'No prices yet'}
      caption={coverageAreas.length > 0 ? `Postcodes ${coverageAreas.join(', ')}` : 'No areas yet'}
      action={
        canManage && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${name}`}
            variant="plain"
            onPress={removeSupplier}
          />
        )
      }
    />
  );
}
