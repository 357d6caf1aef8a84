import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { REPAIR_CATEGORIES } from '../../data/repairCategories';
import { radius } from '../../styles/theme';
import { formatRelativeTime, formatShortDate } from '../../utils/dates';
import { STATUS_BADGES, URGENCIES, isOpen } from '../../utils/repairs';
import { joinDetails } from '../../utils/text';
import Photo from '../files/Photo';
import { AppText, Badge, Card, IconBox, Row, Stack } from '../ui';

/** `statusBadge` replaces the status of a report that is still queued. `children` go at the bottom. */
export default function RepairCard({ repair, showsAddress, statusBadge, children }) {
  const navigation = useNavigation();
  const category = REPAIR_CATEGORIES[repair.category];
  const urgency = URGENCIES[repair.urgency];
  const [photo] = repair.photoFileIds;
  const isPressing = isOpen(repair) && repair.urgency !== 'routine';
  const timeText =
    isOpen(repair) && repair.visitDate
      ? `Visit on ${formatShortDate(repair.visitDate)}`
      : formatRelativeTime(repair.createdAt);

  return (
    <Card
      tone={isPressing && repair.urgency === 'emergency' ? 'danger' : undefined}
      onPress={() => navigation.navigate('MaintenanceDetail', { requestId: repair.id })}
    >
      <Row gap="md" align="flex-start">
        <IconBox icon={category.icon} tone={isOpen(repair) ? urgency.tone : 'neutral'} size={44} />
        <Stack gap="none" flex={1}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {showsAddress ? repair.address1 : category.label}
          </AppText>
          <AppText variant="caption">{joinDetails(showsAddress && category.label, timeText)}</AppText>
        </Stack>
        {Boolean(photo) && <Photo photo={photo} style={styles.thumbnail} />}
      </Row>
      <AppText numberOfLines={2}>{repair.description}</AppText>
      <Row wrap>
        {statusBadge ?? <Badge {...STATUS_BADGES[repair.status]} />}
        {isPressing && <Badge label={urgency.label} tone={urgency.tone} icon={urgency.icon} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: radius.chip },
});
