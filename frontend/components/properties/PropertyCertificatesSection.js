import { formatDate } from '../../utils/dates';
import { CERTIFICATES, CERTIFICATE_STATUS_BADGES } from '../../utils/properties';
import { ListRow, RowGroup, Section } from '../ui';

function formatExpiry(status, expiryDate) {
  if (status === 'notApplicable') return 'No gas at this home';
  if (status === 'missing') return 'No date recorded';
  return status === 'expired' ? `Ran out on ${formatDate(expiryDate)}` : `Until ${formatDate(expiryDate)}`;
}

export default function PropertyCertificatesSection({ property, onEdit }) {
  return (
    <Section title="Certificates" action={onEdit && { title: 'Edit dates', onPress: onEdit }}>
      <RowGroup>
        {CERTIFICATES.map(({ key, name, icon }) => {
          const status = property[`${key}Status`];
          const badge = CERTIFICATE_STATUS_BADGES[status];
          const caption = formatExpiry(status, property[`${key}Expiry`]);
          return (
            <ListRow key={key} icon={icon} tone={badge.tone} title={name} badge={badge} caption={caption} />
          );
        })}
      </RowGroup>
    </Section>
  );
}
