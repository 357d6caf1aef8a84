import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../contexts/AuthContext';
import { formatDate } from '../../utils/dates';
import { INSPECTION_TYPES, getInspectionTitle } from '../../utils/inspections';
import { isManager } from '../../utils/roles';
import { formatCount, joinDetails } from '../../utils/text';
import QueueBadge from '../offline/QueueBadge';
import { AppText, Badge, Card, IconBox, ProgressBar, Row, Stack } from '../ui';

/** `entry` is the inspection's first unsent entry. Its counts are out of date while there is one. */
export default function InspectionCard({ inspection, entry, showsAddress }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const { itemCount, inspectedCount, actionCount } = inspection;
  const { icon, label } = INSPECTION_TYPES[inspection.type];
  const isFinal = inspection.status === 'final';

  return (
    <Card onPress={() => navigation.navigate('InspectionDetail', { inspectionId: inspection.id })}>
      <Row gap="md">
        <IconBox icon={icon} tone={isFinal ? 'success' : 'warning'} size={44} />
        <Stack gap="none" flex={1}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {showsAddress ? inspection.address1 : getInspectionTitle(inspection)}
          </AppText>
          <AppText variant="caption">
            {joinDetails(showsAddress && label, formatDate(inspection.inspectedDate))}
          </AppText>
        </Stack>
      </Row>
      <Row wrap>
        {entry && <QueueBadge entry={entry} />}
        {!entry && !isFinal && (
          <Badge label={`In progress · ${inspectedCount} of ${itemCount}`} tone="warning" />
        )}
        {isFinal && actionCount === 0 && <Badge label="No action needed" tone="success" />}
        {isFinal && actionCount > 0 && (
          <Badge label={`${formatCount(actionCount, 'item needs', 'items need')} action`} tone="danger" />
        )}
        {isFinal && isManager(user) && <SharingBadge inspection={inspection} />}
      </Row>
      {!entry && !isFinal && (
        <ProgressBar label="Items inspected" progress={inspectedCount / (itemCount || 1)} />
      )}
    </Card>
  );
}

function SharingBadge({ inspection }) {
  if (inspection.sharedWithTenant) return <Badge label="Shared" tone="info" icon="people" />;
  return <Badge label="Not shared" tone="neutral" icon="lock-closed" />;
}
