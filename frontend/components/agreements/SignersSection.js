import { SIGNER_ROLE_LABELS, isSignable } from '../../utils/agreements';
import { formatDateTime } from '../../utils/dates';
import { Avatar, ListRow, RowGroup, Section } from '../ui';

function getSignerBadge(signer, agreement) {
  if (signer.declinedAt) return { label: 'Declined', tone: 'danger' };
  if (signer.signedAt) {
    const isValid = agreement.status === 'signed' || isSignable(agreement);
    return isValid ? { label: 'Signed', tone: 'success' } : { label: 'Signature void', tone: 'neutral' };
  }
  if (!isSignable(agreement)) return undefined;
  return { label: signer.userId ? 'Yet to sign' : 'Yet to accept their invite', tone: 'warning' };
}

export default function SignersSection({ agreement }) {
  return (
    <Section title="Who signs">
      <RowGroup>
        {agreement.signers.map((signer) => {
          const badge = getSignerBadge(signer, agreement);
          const answeredAt = signer.signedAt ?? signer.declinedAt;
          return (
            <ListRow
              key={signer.id}
              leading={<Avatar name={signer.name} tone={badge?.tone ?? 'neutral'} />}
              title={signer.isCurrentUser ? `${signer.name} (you)` : signer.name}
              subtitle={SIGNER_ROLE_LABELS[signer.role]}
              badge={badge}
              caption={answeredAt && formatDateTime(answeredAt)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
