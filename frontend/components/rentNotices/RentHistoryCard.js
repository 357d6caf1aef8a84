import { formatDate, getLondonDate } from '../../utils/dates';
import { formatRent } from '../../utils/money';
import { formatRentDifference } from '../../utils/rentNotices';
import { joinDetails } from '../../utils/text';
import { AppText, Card, Timeline } from '../ui';

function describeChange({ id, noticeId, previousRentPence, rentPence, startDate, appliedAt }, rentPeriod) {
  return {
    id,
    recordedAt: appliedAt,
    icon: rentPence > previousRentPence ? 'trending-up' : 'trending-down',
    title: formatRent(rentPence, rentPeriod),
    description: joinDetails(formatRentDifference(previousRentPence, rentPence), noticeId && 'Form 4A'),
    caption: `From ${formatDate(startDate)}`,
  };
}

function describeCorrection({ id, summary, createdAt }) {
  const caption = formatDate(getLondonDate(createdAt));
  return { id, recordedAt: createdAt, icon: 'pencil', tone: 'neutral', title: summary, caption };
}

/** The rents that have applied, newest first. */
export default function RentHistoryCard({ tenancy, history, showsEmptyText }) {
  const changes = history.changes.filter(({ appliedAt }) => appliedAt);
  const items = [
    ...changes.map((change) => describeChange(change, tenancy.rentPeriod)),
    ...history.corrections.map(describeCorrection),
  ].sort((first, second) => new Date(second.recordedAt) - new Date(first.recordedAt));
  if (items.length === 0) return showsEmptyText && <AppText>No change of rent has been recorded.</AppText>;

  const firstChange = changes.at(-1);
  const previousRent = firstChange && {
    id: 'previous',
    icon: 'home',
    tone: 'neutral',
    title: formatRent(firstChange.previousRentPence, tenancy.rentPeriod),
    caption: `Before ${formatDate(firstChange.startDate)}`,
  };

  return (
    <Card title="Rent history">
      <Timeline items={[...items, previousRent].filter(Boolean)} />
    </Card>
  );
}
