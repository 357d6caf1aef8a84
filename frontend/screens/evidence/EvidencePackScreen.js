import FileScreen from '../../components/files/FileScreen';
import { Button, Callout, Heading, ListRow, OfflineNotice, RowGroup, Screen } from '../../components/ui';
import { useNetwork } from '../../contexts/NetworkContext';
import { useCreateEvidencePack, useEvidencePack } from '../../hooks/useEvidence';
import { getErrorMessage } from '../../services/errorMessages';

const CONTENTS = [
  { icon: 'checkbox-outline', title: 'Move-in duties', subtitle: 'What was done, and when' },
  {
    icon: 'finger-print-outline',
    title: 'Documents given',
    subtitle: 'When each was shared and opened, with its digital fingerprint',
  },
  {
    icon: 'time-outline',
    title: 'The dated history',
    subtitle: 'Signatures, notices, inspections and repairs',
  },
  {
    icon: 'eye-off-outline',
    tone: 'neutral',
    title: 'No internal notes',
    subtitle: 'They stay with you and your team',
  },
];

export default function EvidencePackScreen({ route }) {
  const { isOnline } = useNetwork();
  const createPack = useCreateEvidencePack();
  const { data: pack, refetch } = useEvidencePack(createPack.data?.id);

  if (pack?.pdfFileId) return <FileScreen fileId={pack.pdfFileId} title="Evidence pack" />;

  return (
    <Screen
      title="Evidence pack"
      onRefresh={pack && refetch}
      footer={
        <>
          <OfflineNotice action="prepare the pack" />
          {createPack.isError && <Callout tone="danger" message={getErrorMessage(createPack.error)} />}
          <Button
            title="Prepare the pack"
            icon="shield-checkmark-outline"
            isBusy={createPack.isPending || createPack.isSuccess}
            isDisabled={!isOnline}
            onPress={() => createPack.mutate(route.params.tenancyId)}
          />
        </>
      }
    >
      <Heading
        title="Proof of what was done"
        message="One PDF for a deposit dispute, a council enquiry or a court, correct as of today."
      />
      <RowGroup>
        {CONTENTS.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </RowGroup>
    </Screen>
  );
}
