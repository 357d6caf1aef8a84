import { useNavigation } from '@react-navigation/native';

import { useMoveInChecklist } from '../../hooks/useCompliance';
import { ListCard, QueryState, Section } from '../ui';
import MoveInSummaryCard from './MoveInSummaryCard';

export default function TenancyComplianceSection({ tenancy }) {
  const navigation = useNavigation();
  const checklistQuery = useMoveInChecklist(tenancy.id);
  const params = { tenancyId: tenancy.id };

  return (
    <Section title="Compliance">
      <QueryState query={checklistQuery} skeleton="list" isCompact>
        {({ items }) => (
          <MoveInSummaryCard items={items} onPress={() => navigation.navigate('MoveInChecklist', params)} />
        )}
      </QueryState>
      <ListCard
        icon="shield-checkmark-outline"
        title="Evidence pack"
        subtitle="One PDF of what was given, signed, served and repaired"
        onPress={() => navigation.navigate('EvidencePack', params)}
      />
    </Section>
  );
}
