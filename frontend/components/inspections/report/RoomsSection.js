import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';
import { groupByRoom } from '../../../utils/inspections';
import { Icon, ListRow, RowGroup, Section, Stack } from '../../ui';
import ReportItem from './ReportItem';

function ReportRoom({ room }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ListRow
        title={room.name}
        subtitle={`${room.inspectedCount} of ${room.items.length} inspected`}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Stack gap="md" style={styles.items}>
          {room.items.map((item) => (
            <ReportItem key={item.id} item={item} />
          ))}
        </Stack>
      )}
    </>
  );
}

export default function RoomsSection({ inspection }) {
  return (
    <Section title={inspection.type === 'hhsrs' ? 'Hazards' : 'Room by room'}>
      <RowGroup>
        {groupByRoom(inspection.items).map((room) => (
          <ReportRoom key={room.name} room={room} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  items: { paddingBottom: spacing.lg },
});
