import { useAuth } from '../../../contexts/AuthContext';
import { SERVICE_TYPES } from '../../../data/serviceTypes';
import { getOrderBadge } from '../../../utils/marketplace';
import { formatPence } from '../../../utils/money';
import { AppText, Badge, Card, IconBox, Row, Stack } from '../../ui';

export default function OrderSummaryCard({ order }) {
  const { user } = useAuth();
  const badge = getOrderBadge(order, user);
  const isInvoiced = !['declined', 'cancelled'].includes(order.status);

  return (
    <Card isMain>
      <Row gap="md">
        <Stack gap="xs" flex={1} align="flex-start">
          <Badge {...badge} />
          <AppText variant="amount">{formatPence(order.pricePence)}</AppText>
        </Stack>
        <IconBox icon={SERVICE_TYPES[order.serviceType].icon} tone={badge.tone} size={52} />
      </Row>
      {Boolean(order.description) && <AppText color="textPrimary">{order.description}</AppText>}
      {isInvoiced && (
        <AppText variant="caption">{`Fixed price. ${order.supplierName} invoices ${order.customerName}.`}</AppText>
      )}
    </Card>
  );
}
