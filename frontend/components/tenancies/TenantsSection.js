import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../contexts/ToastContext';
import { useContactLinks } from '../../hooks/useContactLinks';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useResendTenantInvite } from '../../hooks/useTenancies';
import { ActionSheet, useDisclosure } from '../modals';
import useEraseContactAction from '../privacy/useEraseContactAction';
import { Avatar, ListRow, RowGroup, Section } from '../ui';

const INVITE_BADGES = {
  pending: { label: 'Invited', tone: 'warning' },
  expired: { label: 'Invite expired', tone: 'danger' },
};

function getAccountBadge({ hasAccount, inviteStatus, erasedAt }) {
  if (erasedAt) return { label: 'Erased', tone: 'neutral' };
  if (hasAccount) return { label: 'Joined', tone: 'success' };
  return INVITE_BADGES[inviteStatus] ?? { label: 'Not invited', tone: 'neutral' };
}

export default function TenantsSection({ tenancy, isManagerView }) {
  const Tenant = isManagerView ? ManagedTenantRow : TenantRow;

  return (
    <Section title={tenancy.tenants.length > 1 ? 'Joint tenants' : 'Tenant'}>
      <RowGroup>
        {tenancy.tenants.map((tenant) => (
          <Tenant
            key={tenant.id}
            tenant={tenant}
            tenancyId={tenancy.id}
            isCancelled={tenancy.status === 'cancelled'}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function TenantRow({ tenant, badge, onPress }) {
  return (
    <ListRow
      leading={<Avatar name={tenant.name} />}
      title={tenant.name}
      subtitle={tenant.email}
      caption={tenant.phone}
      badge={badge}
      onPress={onPress}
    />
  );
}

function ManagedTenantRow({ tenant, tenancyId, isCancelled }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const menu = useDisclosure();
  const invitation = useResendTenantInvite(tenancyId);
  const { getContactActions } = useContactLinks();
  const eraseAction = useEraseContactAction(tenant);

  function sendInvite() {
    invitation.mutate(tenant.id, {
      onSuccess: () => showToast(`Invite sent to ${tenant.email}.`),
      onError: showError,
    });
  }

  const editActions = [
    !tenant.hasAccount &&
      tenant.email && {
        icon: 'paper-plane-outline',
        title: tenant.inviteStatus ? 'Send a new invite' : 'Invite to Fanlight',
        onPress: sendInvite,
      },
    {
      icon: 'create-outline',
      tone: 'info',
      title: tenant.email ? 'Correct their details' : 'Add an email or correct their details',
      onPress: () => navigation.navigate('TenantCorrection', { tenancyId, contactId: tenant.id }),
    },
  ];
  const actions = [
    ...getContactActions(tenant),
    ...(isCancelled ? [] : editActions),
    !tenant.hasAccount && !tenant.erasedAt && eraseAction,
  ];
  if (!actions.some(Boolean)) return <TenantRow tenant={tenant} />;

  return (
    <>
      <TenantRow tenant={tenant} badge={getAccountBadge(tenant)} onPress={menu.open} />
      <ActionSheet {...menu.sheetProps} title={tenant.name} actions={actions} />
    </>
  );
}
