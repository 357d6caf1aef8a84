import { formatPence, formatRent } from '../../utils/money';
import { formatRentDifference } from '../../utils/rentNotices';
import { AppText, Badge, Card, Divider, KeyValueRow, Row, Stack } from '../ui';

/** A receipt: the new rent, how it differs from the old, then `rows` of `{label, value}` and `children`. */
export default function RentComparisonCard({
  title,
  badge,
  previousPence,
  newPence,
  rentPeriod,
  previousLabel = 'Current rent',
  rows = [],
  children,
  ...cardProps
}) {
  return (
    <Card isMain {...cardProps}>
      <Stack gap="xs">
        <Row wrap justify="space-between">
          <AppText variant="label" role="heading">
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </Row>
        <Row wrap align="baseline">
          <AppText variant="amount">{formatPence(newPence)}</AppText>
          <AppText>{rentPeriod === 'weekly' ? 'a week' : 'a month'}</AppText>
        </Row>
        <AppText variant="bodyStrong" tone="info">
          {formatRentDifference(previousPence, newPence)}
        </AppText>
      </Stack>
      <Stack gap="none">
        {[{ label: previousLabel, value: formatRent(previousPence, rentPeriod) }, ...rows]
          .filter(Boolean)
          .map((row) => (
            <Stack key={row.label} gap="none">
              <Divider />
              <KeyValueRow {...row} />
            </Stack>
          ))}
      </Stack>
      {children}
    </Card>
  );
}
