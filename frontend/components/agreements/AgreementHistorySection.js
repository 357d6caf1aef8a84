import { formatDateTime, formatShortDate } from '../../utils/dates';
import { formatList, joinDetails } from '../../utils/text';
import FileCard from '../files/FileCard';
import { Card, Section, Timeline } from '../ui';

const EVENT_MARKERS = {
  agreementDrafted: { icon: 'document-text-outline', tone: 'neutral' },
  agreementSent: { icon: 'paper-plane-outline', tone: 'info' },
  agreementReminderSent: { icon: 'alarm-outline', tone: 'info' },
  agreementSignerReassigned: { icon: 'swap-horizontal-outline', tone: 'info' },
  agreementRevised: { icon: 'pencil-outline', tone: 'warning' },
  agreementSignatureAdded: { icon: 'create-outline' },
  agreementDeclined: { icon: 'close', tone: 'danger' },
  agreementVoided: { icon: 'close', tone: 'neutral' },
};

function describeSignatures({ signers }) {
  const names = signers.filter((signer) => signer.signedAt).map((signer) => signer.name);
  return names.length > 0 ? `Signed by ${formatList(names)}, now void` : 'Nobody signed it';
}

/** The versions that were sent and then replaced, and every event, newest first. */
export default function AgreementHistorySection({ agreement }) {
  const items = agreement.timeline.map((event) => ({
    id: event.id,
    title: event.summary,
    caption: joinDetails(event.actorName, formatDateTime(event.createdAt)),
    ...EVENT_MARKERS[event.type],
  }));

  return (
    <Section title="History">
      <Card>
        <Timeline items={items.reverse()} />
      </Card>
      {agreement.earlierVersions
        .filter((version) => version.pdfFileId)
        .map((version) => (
          <FileCard
            key={version.versionNumber}
            fileId={version.pdfFileId}
            title={`Version ${version.versionNumber} (replaced)`}
            subtitle={describeSignatures(version)}
            caption={`Sent ${formatShortDate(version.sentAt)}`}
          />
        ))}
    </Section>
  );
}
