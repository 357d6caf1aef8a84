import { useState } from 'react';

import AgreementCard from '../../components/agreements/AgreementCard';
import { ChipRow, PagedList, Screen } from '../../components/ui';
import { useAgreements } from '../../hooks/useAgreements';
import { SIGNABLE_STATUSES } from '../../utils/agreements';
import { formatList } from '../../utils/text';

const FILTERS = [
  {
    value: 'waiting',
    label: 'Waiting',
    statuses: SIGNABLE_STATUSES,
    emptyTitle: 'Nothing is waiting to be signed',
  },
  { value: 'draft', label: 'Drafts', statuses: ['draft'], emptyTitle: 'No drafts' },
  { value: 'signed', label: 'Signed', statuses: ['signed'], emptyTitle: 'No signed agreements yet' },
  { value: 'voided', label: 'Void', statuses: ['voided'], emptyTitle: 'No void agreements' },
];

export default function AgreementListScreen({ navigation }) {
  const [filterValue, setFilterValue] = useState('waiting');
  const filter = FILTERS.find(({ value }) => value === filterValue);
  const agreementsQuery = useAgreements({ status: filter.statuses });

  function renderAgreement({ item }) {
    return (
      <AgreementCard
        agreement={item}
        title={item.premises}
        subtitle={formatList(item.signers.filter((signer) => !signer.isCurrentUser).map(({ name }) => name))}
        onPress={() => navigation.navigate('AgreementDetail', { agreementId: item.id })}
      />
    );
  }

  return (
    <Screen
      title="Agreements"
      isScrollable={false}
      toolbar={<ChipRow options={FILTERS} value={filterValue} onChange={setFilterValue} />}
    >
      <PagedList
        query={agreementsQuery}
        renderItem={renderAgreement}
        emptyState={{
          illustration: 'documents',
          title: filter.emptyTitle,
          message: 'An agreement is made when you add new tenants to a home.',
          action: {
            title: 'Add tenants',
            icon: 'person-add-outline',
            onPress: () => navigation.navigate('TenancyWizard'),
          },
        }}
      />
    </Screen>
  );
}
