import { useNavigation } from '@react-navigation/native';

import { useRecentImports } from '../../hooks/useImports';
import { formatRelativeTime } from '../../utils/dates';
import { ListRow, RowGroup, Section } from '../ui';

const BADGES = {
  parsing: { label: 'Being read', tone: 'info' },
  ready: { label: 'Not imported yet', tone: 'warning' },
  importing: { label: 'Importing', tone: 'info' },
  completed: { label: 'Imported', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export default function RecentImportsSection() {
  const navigation = useNavigation();
  const records = useRecentImports().data?.items ?? [];
  if (records.length === 0) return null;

  return (
    <Section title="Last 7 days">
      <RowGroup>
        {records.map((record) => (
          <ListRow
            key={record.id}
            title={record.fileName}
            badge={BADGES[record.status]}
            caption={formatRelativeTime(record.createdAt)}
            onPress={() => navigation.navigate('ImportDetail', { importId: record.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
