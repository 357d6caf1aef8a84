import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../contexts/AuthContext';
import { SERVICE_TYPES } from '../../data/serviceTypes';
import { formatDate } from '../../utils/dates';
import { getOrderBadge } from '../../utils/marketplace';
import { formatPence } from '../../utils/money';
import { isManager } from '../../utils/roles';
import { AppText, Badge, Card, IconBox, Row, Stack } from '../ui';

export default function OrderCard({ order, showsAddress }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const { label, icon } = SERVICE_TYPES[order.serviceType];
  const badge = getOrderBadge(order, user);

  return (
    <Card onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <Row gap="md" align="flex-start">
        <IconBox icon={icon} tone={badge.tone} size={44} />
        <Stack gap="none" flex={1}>
          <AppText variant="cardTitle">{label}</AppText>
          {showsAddress && <AppText numberOfLines={2}>{order.address1}</AppText>}
          <AppText variant="caption">{isManager(user) ? order.supplierName : order.postcode}</AppText>
        </Stack>
        <AppText variant="bodyStrong">{formatPence(order.pricePence)}</AppText>
      </Row>
      <Row wrap justify="space-between">
        <Badge {...badge} />
        <AppText variant="captionStrong">{formatDate(order.proposedDate ?? order.requestedDate)}</AppText>
      </Row>
    </Card>
  );
}
