import { useNavigation } from '@react-navigation/native';

import { useDialog } from '../../contexts/DialogContext';
import { getOwnSigner, getPendingSigners, isSignable } from '../../utils/agreements';
import { ListRow, RowGroup, Section } from '../ui';
import useAgreementCommand from './useAgreementCommand';

const EDIT_DIALOG = {
  title: 'Edit this agreement?',
  message: 'Saving a change makes a new version. Signatures so far will no longer count.',
  confirmLabel: 'Edit',
  icon: 'pencil-outline',
};
const VOID_DIALOG = {
  title: 'Void this agreement?',
  message: 'Nobody will be able to sign it, and anyone it was sent to is told. You can then start a new one.',
  confirmLabel: 'Void agreement',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

/** A manager's actions on an agreement that is neither signed nor voided. */
export default function ManageAgreementSection({ agreement }) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { id: agreementId, tenancyId } = agreement;
  const sendReminder = useAgreementCommand(agreementId, 'remind', 'Reminder sent.');
  const reassignSigner = useAgreementCommand(agreementId, 'reassign', 'You now sign for the landlord.');
  const voidAgreement = useAgreementCommand(agreementId, 'void', 'Agreement voided.');
  const pendingSigners = isSignable(agreement) ? getPendingSigners(agreement) : [];
  const pendingManager = pendingSigners.find((signer) => signer.role !== 'tenant');

  async function openBuilder() {
    if (isSignable(agreement) && !(await confirm(EDIT_DIALOG))) return;
    navigation.navigate('AgreementBuilder', { tenancyId, agreementId });
  }

  async function confirmVoid() {
    if (await confirm(VOID_DIALOG)) await voidAgreement();
  }

  return (
    <Section title="Manage">
      <RowGroup>
        {pendingSigners.some((signer) => !signer.isCurrentUser) && (
          <ListRow
            icon="alarm-outline"
            tone="warning"
            title="Send a reminder"
            subtitle="To everyone who hasn’t signed"
            onPress={sendReminder}
          />
        )}
        {pendingManager && !getOwnSigner(agreement) && (
          <ListRow
            icon="swap-horizontal-outline"
            tone="info"
            title="Take over signing"
            subtitle={`Sign for the landlord instead of ${pendingManager.name}`}
            onPress={reassignSigner}
          />
        )}
        <ListRow icon="pencil-outline" tone="info" title="Edit the agreement" onPress={openBuilder} />
        <ListRow icon="close-circle-outline" title="Void the agreement" isDestructive onPress={confirmVoid} />
      </RowGroup>
    </Section>
  );
}
