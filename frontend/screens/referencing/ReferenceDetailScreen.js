import ApplicantSection from '../../components/referencing/ApplicantSection';
import ReceiptGroup from '../../components/referencing/ReceiptGroup';
import ReferenceActions from '../../components/referencing/ReferenceActions';
import ReferenceDetailsGroup from '../../components/referencing/ReferenceDetailsGroup';
import ReferenceStatusCallout from '../../components/referencing/ReferenceStatusCallout';
import ReferenceTimeline from '../../components/referencing/ReferenceTimeline';
import {
  AppText,
  Avatar,
  Badge,
  Card,
  IconButton,
  QueryScreen,
  Row,
  Screen,
  Section,
  Stack,
} from '../../components/ui';
import { useDeleteReference, useReference } from '../../hooks/useReferencing';
import { useRunAction } from '../../hooks/useRunAction';
import { getReferenceBadge } from '../../utils/referencing';

const DELETE_DIALOG = {
  title: 'Remove this reference?',
  message: 'The applicant’s details, and any file that you attached, will be deleted.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export default function ReferenceDetailScreen({ navigation, route }) {
  const { referenceId } = route.params;
  const referenceQuery = useReference(referenceId);
  const runAction = useRunAction();
  const deletion = useDeleteReference();

  async function deleteReference() {
    const options = { confirmation: DELETE_DIALOG, successMessage: 'Reference removed.' };
    if (await runAction(() => deletion.mutateAsync(referenceId), options)) navigation.goBack();
  }

  return (
    <QueryScreen query={referenceQuery} title="Reference">
      {(reference) => (
        <ReferenceDetail
          reference={reference}
          onRefresh={referenceQuery.refetch}
          onDelete={deleteReference}
        />
      )}
    </QueryScreen>
  );
}

function ReferenceDetail({ reference, onRefresh, onDelete }) {
  const isPaid = Boolean(reference.paymentId);
  const isFinished = ['completed', 'failed'].includes(reference.status);
  const hasAction = !isPaid || reference.isRefundable || Boolean(reference.resultFileId);

  return (
    <Screen
      title="Reference"
      actions={!isPaid && <IconButton icon="trash-outline" label="Remove reference" onPress={onDelete} />}
      footer={hasAction && <ReferenceActions reference={reference} />}
      onRefresh={onRefresh}
    >
      <Card isMain>
        <Row gap="lg">
          <Avatar name={reference.applicantName} size={56} />
          <Stack gap="sm" align="flex-start" flex={1}>
            <AppText variant="statistic">{reference.applicantName}</AppText>
            <Badge {...getReferenceBadge(reference)} />
          </Stack>
        </Row>
      </Card>
      {Boolean(reference.product) && (
        <>
          <ReferenceStatusCallout reference={reference} />
          <Section title="Progress">
            <ReferenceTimeline reference={reference} />
          </Section>
        </>
      )}
      <Section title="Details">
        <ReferenceDetailsGroup reference={reference} />
      </Section>
      {isPaid && (
        <Section title="Receipt">
          <ReceiptGroup reference={reference} />
        </Section>
      )}
      {isFinished && <ApplicantSection reference={reference} />}
    </Screen>
  );
}
