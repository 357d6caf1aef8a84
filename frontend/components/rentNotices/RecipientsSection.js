import { formatDateTime } from '../../utils/dates';
import { formatService } from '../../utils/rentNotices';
import { AppText, Avatar, ListCard, Section } from '../ui';

const RESPONSE_BADGES = {
  accepted: { label: 'Accepted', tone: 'success' },
  challenged: { label: 'Challenged', tone: 'warning' },
};
const NO_RESPONSE_BADGE = { label: 'No reply', tone: 'neutral' };

function describeService(notice, { email, emailedAt }) {
  if (notice.serviceMethod !== 'email') return `Service ${formatService(notice)}`;
  const address = email ? ` to ${email}` : '';
  if (emailedAt) return `Emailed${address} on ${formatDateTime(emailedAt)}`;
  return `${notice.isAwaitingEmail ? 'Sending' : 'Not emailed'}${address}`;
}

export default function RecipientsSection({ notice }) {
  return (
    <Section title="Service and replies">
      {notice.recipients.map((recipient) => (
        <ListCard
          key={recipient.contactId}
          leading={<Avatar name={recipient.name} />}
          title={recipient.isCaller ? `${recipient.name} (you)` : recipient.name}
          caption={describeService(notice, recipient)}
          badge={RESPONSE_BADGES[recipient.response] ?? NO_RESPONSE_BADGE}
        >
          {Boolean(recipient.note) && (
            <AppText color="textPrimary" selectable>{`“${recipient.note}”`}</AppText>
          )}
        </ListCard>
      ))}
    </Section>
  );
}
