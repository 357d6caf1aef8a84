import { useNavigation } from '@react-navigation/native';

import { useRunAction } from '../../hooks/useRunAction';
import { useTenancyAction } from '../../hooks/useTenancies';
import { isClosed, isUnsigned } from '../../utils/tenancies';
import { ListRow, RowGroup, Section } from '../ui';

const CANCEL_DIALOG = {
  title: 'Cancel this tenancy?',
  message: 'Invites stop working, and anyone who was asked to sign is told. This can’t be undone.',
  confirmLabel: 'Cancel tenancy',
  cancelLabel: 'Keep it',
  isDestructive: true,
};
const WITHDRAW_DIALOG = {
  title: 'Let the tenancy continue?',
  message: 'The end date and any notice are removed. Do this only if every tenant agrees.',
  confirmLabel: 'Continue tenancy',
};

function useConfirmedAction(tenancy, action, dialog, successMessage) {
  const runAction = useRunAction();
  const mutation = useTenancyAction(tenancy.id, action);

  return async function runConfirmedAction() {
    if (mutation.isPending) return;
    await runAction(() => mutation.mutateAsync(), { confirmation: dialog, successMessage });
  };
}

/** A manager's actions for the current status of `tenancy`. */
export default function TenancyActionsSection({ tenancy }) {
  const navigation = useNavigation();
  const cancelTenancy = useConfirmedAction(tenancy, 'cancel', CANCEL_DIALOG, 'Tenancy cancelled.');
  const withdrawEnd = useConfirmedAction(tenancy, 'withdraw-end', WITHDRAW_DIALOG, 'The tenancy continues.');
  if (isClosed(tenancy)) return null;

  const createNavigationHandler = (screenName, params) => () =>
    navigation.push(screenName, { tenancyId: tenancy.id, ...params });
  const isActive = tenancy.status === 'active';
  const isEnding = Boolean(tenancy.endDate ?? tenancy.noticeEndDate);
  const actions = [
    isUnsigned(tenancy) && {
      icon: 'create-outline',
      tone: 'info',
      title: 'Edit tenants and terms',
      onPress: createNavigationHandler('TenancyWizard', { stepKey: 'tenants' }),
    },
    isActive &&
      !tenancy.successorId && {
        icon: 'swap-horizontal-outline',
        tone: 'info',
        title: 'Change sharers',
        subtitle: 'Someone is moving in or out',
        onPress: createNavigationHandler('SharerChange'),
      },
    isActive && {
      icon: 'create-outline',
      tone: 'info',
      title: 'Correct a mistake',
      subtitle: 'A mistyped rent or deposit',
      onPress: createNavigationHandler('TenancyCorrection'),
    },
    isEnding &&
      !tenancy.successorId && {
        icon: 'arrow-undo-outline',
        title: 'The tenants are staying',
        onPress: withdrawEnd,
      },
    isActive && {
      icon: 'exit-outline',
      tone: 'warning',
      title: tenancy.endDate ? 'Change the end date' : 'End tenancy',
      onPress: createNavigationHandler('TenancyEnd'),
    },
    !isActive && {
      icon: 'close-circle-outline',
      title: 'Cancel tenancy',
      isDestructive: true,
      onPress: cancelTenancy,
    },
  ];

  return (
    <Section title="Manage">
      <RowGroup>
        {actions.filter(Boolean).map((action) => (
          <ListRow key={action.title} {...action} />
        ))}
      </RowGroup>
    </Section>
  );
}
