import { useState } from 'react';

import CertificateRow from '../../components/compliance/CertificateRow';
import { ChipRow, PagedList, Screen } from '../../components/ui';
import { useCertificates } from '../../hooks/useCompliance';

const FILTERS = [
  { value: 'needsAction', label: 'Needs action', emptyTitle: 'Everything is in date' },
  { value: 'expired', label: 'Expired', emptyTitle: 'Nothing has expired' },
  { value: 'dueSoon', label: 'Due soon', emptyTitle: 'Nothing is due in the next 60 days' },
  { value: 'missing', label: 'Missing', emptyTitle: 'No dates are missing' },
  { value: 'inDate', label: 'In date', emptyTitle: 'No certificates in date yet' },
];

const renderCertificate = ({ item }) => <CertificateRow certificate={item} isCard />;
const getCertificateKey = ({ propertyId, kind }) => `${propertyId}:${kind}`;

export default function CertificateListScreen() {
  const [filter, setFilter] = useState('needsAction');
  const certificatesQuery = useCertificates(filter === 'needsAction' ? {} : { status: filter });

  return (
    <Screen
      title="Certificates"
      subtitle="Gas, energy, electrics and licences"
      isScrollable={false}
      toolbar={<ChipRow options={FILTERS} value={filter} onChange={setFilter} />}
    >
      <PagedList
        query={certificatesQuery}
        renderItem={renderCertificate}
        keyExtractor={getCertificateKey}
        emptyState={{
          illustration: filter === 'inDate' ? 'documents' : 'done',
          title: FILTERS.find(({ value }) => value === filter).emptyTitle,
          message: 'We remind you 60, 30 and 7 days before a certificate runs out, and on the day.',
        }}
      />
    </Screen>
  );
}
