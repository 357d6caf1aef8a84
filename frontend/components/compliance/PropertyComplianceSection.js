import { usePropertyCertificates } from '../../hooks/useCompliance';
import { QueryState, RowGroup, Section } from '../ui';
import CertificateRow from './CertificateRow';

export default function PropertyComplianceSection({ property, onEdit }) {
  const certificatesQuery = usePropertyCertificates(property.id);

  return (
    <Section title="Certificates" action={onEdit && { title: 'Edit dates', onPress: onEdit }}>
      <QueryState query={certificatesQuery} skeleton="list" isCompact>
        {({ items }) => (
          <RowGroup>
            {items
              .filter(({ kind }) => kind !== 'hmoLicence' || property.isHmo)
              .map((certificate) => (
                <CertificateRow key={certificate.kind} certificate={certificate} />
              ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
