import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAuth } from '../../../contexts/AuthContext';
import { useRaiseRepair } from '../../../hooks/useInspections';
import { useRunAction } from '../../../hooks/useRunAction';
import { isManager } from '../../../utils/roles';
import { Button, Callout, Card, Section } from '../../ui';
import ReportItem from './ReportItem';

// Each card downloads its photos when it is mounted.
const PAGE_SIZE = 10;

function RepairButton({ inspectionId, item }) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const mutation = useRaiseRepair(inspectionId);
  const openRepair = () => navigation.navigate('MaintenanceDetail', { requestId: item.repairId });
  const raiseRepair = () =>
    runAction(() => mutation.mutateAsync(item.id), { successMessage: 'Repair logged.' });

  return item.repairId ? (
    <Button title="View repair" icon="checkmark" variant="secondary" isCompact onPress={openRepair} />
  ) : (
    <Button title="Log as a repair" icon="hammer-outline" variant="tinted" isCompact onPress={raiseRepair} />
  );
}

export default function ActionItemsSection({ inspection }) {
  const { user } = useAuth();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const items = inspection.items.filter(({ needsAction }) => needsAction);
  if (items.length === 0)
    return <Callout tone="success" message="Nothing that was inspected needs action." />;

  return (
    <Section title="Needs action">
      {items.slice(0, visibleCount).map((item) => (
        <Card key={item.id} tone="danger">
          <ReportItem item={item} showsRoom />
          {isManager(user) && <RepairButton inspectionId={inspection.id} item={item} />}
        </Card>
      ))}
      {items.length > visibleCount && (
        <Button
          title={`Show more (${items.length - visibleCount} left)`}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
