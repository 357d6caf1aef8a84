import { StyleSheet } from 'react-native';

import { formatDate, formatRelativeDate, getDaysUntil } from '../../utils/dates';
import { formatPence } from '../../utils/money';
import { getTenancyBadge, isClosed } from '../../utils/tenancies';
import DepositProtectionNote from '../compliance/DepositProtectionNote';
import { AppText, Badge, Card, Divider, Row, Stack } from '../ui';

const RELATIVE_DATE_MAX_DAYS = 30;

function getKeyDate({ status, startDate, endDate, nextRentDate }) {
  if (status === 'ended') return { label: 'Ended', date: endDate };
  if (status === 'cancelled') return { label: 'Was to start', date: startDate };
  if (status !== 'active') return { label: 'Starts', date: startDate };
  return nextRentDate ? { label: 'Next rent day', date: nextRentDate } : { label: 'Last day', date: endDate };
}

/** The rent, status, deposit and next important date. `children` go above them. */
export default function TenancySummaryCard({ tenancy, onPress, children }) {
  const keyDate = getKeyDate(tenancy);
  const dayCount = getDaysUntil(keyDate.date);
  const showsRelativeDate = !isClosed(tenancy) && dayCount >= 0 && dayCount <= RELATIVE_DATE_MAX_DAYS;

  return (
    <Card isMain onPress={onPress}>
      {children}
      <Stack gap="xs">
        <Row wrap justify="space-between">
          <AppText variant="label">
            {tenancy.rentPeriod === 'weekly' ? 'Weekly rent' : 'Monthly rent'}
          </AppText>
          <Badge {...getTenancyBadge(tenancy)} />
        </Row>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatPence(tenancy.rentPence)}
        </AppText>
      </Stack>
      <Divider />
      <Row wrap gap="lg" align="flex-start">
        <Figure label={keyDate.label} value={formatDate(keyDate.date)}>
          {showsRelativeDate && (
            <AppText variant="captionStrong" tone="success">
              {formatRelativeDate(keyDate.date)}
            </AppText>
          )}
        </Figure>
        <Figure label="Deposit" value={tenancy.depositPence ? formatPence(tenancy.depositPence) : 'None'} />
      </Row>
      {tenancy.depositPence > 0 && <DepositProtectionNote tenancyId={tenancy.id} />}
    </Card>
  );
}

function Figure({ label, value, children }) {
  return (
    <Stack gap="none" style={styles.figure}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="row">{value}</AppText>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1 },
});
