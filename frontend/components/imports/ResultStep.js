import { useNavigation } from '@react-navigation/native';

import { Button, Heading } from '../ui';
import ImportCounts from './ImportCounts';
import ImportStepScreen from './ImportStepScreen';
import InviteCard from './InviteCard';
import ProblemsSection from './ProblemsSection';

export default function ResultStep({ record, onRefresh }) {
  const navigation = useNavigation();
  const params = {
    filter: record.draftCount > 0 && record.draftCount === record.propertyCount ? 'drafts' : 'all',
  };

  return (
    <ImportStepScreen
      step={3}
      subtitle={record.fileName}
      onRefresh={onRefresh}
      footer={
        <Button
          title="View properties"
          onPress={() => navigation.popTo('Tabs', { screen: 'Properties', params })}
        />
      }
    >
      <Heading
        title="Import complete"
        message={
          record.errorCount
            ? 'These were added. The rows to fix were left out.'
            : 'These were added to your portfolio.'
        }
      />
      <ImportCounts record={record} />
      <InviteCard
        importId={record.id}
        role="tenant"
        count={record.invitableTenantCount}
        invitedAt={record.tenantsInvitedAt}
      />
      <InviteCard
        importId={record.id}
        role="landlord"
        count={record.invitableLandlordCount}
        invitedAt={record.landlordsInvitedAt}
      />
      <ProblemsSection record={record} />
    </ImportStepScreen>
  );
}
