import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../contexts/AuthContext';
import { formatDate } from '../../utils/dates';
import { getOrderBadge } from '../../utils/marketplace';
import { isManager } from '../../utils/roles';
import { AppText, Badge, Card, Row } from '../ui';
import ServiceSummary from './ServiceSummary';

export default function OrderCard({ order, showsAddress }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const badge = getOrderBadge(order, user);

  return (
    <Card onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <ServiceSummary serviceType={order.serviceType} pricePence={order.pricePence} tone={badge.tone}>
        {showsAddress && <AppText numberOfLines={2}>{order.address1}</AppText>}
        <AppText variant="caption">{isManager(user) ? order.supplierName : order.postcode}</AppText>
      </ServiceSummary>
      <Row wrap justify="space-between">
        <Badge {...badge} />
        <AppText variant="captionStrong">{formatDate(order.proposedDate ?? order.requestedDate)}</AppText>
      </Row>
    </Card>
  );
}
