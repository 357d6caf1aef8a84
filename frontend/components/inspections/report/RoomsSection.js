import { useState } from 'react';

import { groupByRoom } from '../../../utils/inspections';
import { Card, Icon, ListRow, RowGroup, Section } from '../../ui';
import ReportItem from './ReportItem';

function ReportRoom({ room }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          title={room.name}
          subtitle={`${room.inspectedCount} of ${room.items.length} inspected`}
          aria-expanded={isExpanded}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && (
        <Card>
          {room.items.map((item) => (
            <ReportItem key={item.id} item={item} />
          ))}
        </Card>
      )}
    </>
  );
}

export default function RoomsSection({ inspection }) {
  return (
    <Section title={inspection.type === 'hhsrs' ? 'Hazards' : 'Room by room'}>
      {groupByRoom(inspection.items).map((room) => (
        <ReportRoom key={room.name} room={room} />
      ))}
    </Section>
  );
}
