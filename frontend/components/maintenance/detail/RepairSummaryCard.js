import { formatDateTime } from '../../../utils/dates';
import { URGENCIES } from '../../../utils/repairs';
import { joinDetails } from '../../../utils/text';
import PhotoGrid from '../../files/PhotoGrid';
import { AppText, Badge, Card, Row } from '../../ui';

export default function RepairSummaryCard({ repair, statusBadge }) {
  const { label, tone, icon } = URGENCIES[repair.urgency];

  return (
    <Card isMain>
      <Row wrap>
        {statusBadge}
        <Badge label={label} tone={tone} icon={icon} />
      </Row>
      <AppText variant="input" color="textPrimary" selectable>
        {repair.description}
      </AppText>
      {repair.photoFileIds.length > 0 && <PhotoGrid photos={repair.photoFileIds} />}
      <AppText variant="caption" color="textMuted">
        {joinDetails(repair.reporterName, formatDateTime(repair.createdAt))}
      </AppText>
    </Card>
  );
}
