import { formatDate } from '../../utils/dates';
import { formatPence } from '../../utils/money';
import { formatTribunalDeadline, getNoticeBadge } from '../../utils/rentNotices';
import RentComparisonCard from './RentComparisonCard';

export default function NoticeSummaryCard({ notice, ...cardProps }) {
  const newPence = notice.newRentPence ?? notice.proposedRentPence;
  const isSettled = Boolean(notice.appliedAt ?? (notice.isOpen && notice.outcome));
  const startLabel = notice.appliedAt ? 'Started' : 'Starts';

  return (
    <RentComparisonCard
      title={isSettled ? 'New rent' : 'Proposed rent'}
      badge={getNoticeBadge(notice)}
      previousLabel={notice.isOpen ? 'Current rent' : 'Rent at the time'}
      previousPence={notice.currentRentPence}
      newPence={newPence}
      rentPeriod={notice.rentPeriod}
      rows={[
        newPence !== notice.proposedRentPence && {
          label: 'First proposed',
          value: formatPence(notice.proposedRentPence),
        },
        {
          label: notice.newRentStartDate ? startLabel : 'Proposed start',
          value: formatDate(notice.newRentStartDate ?? notice.effectiveDate),
        },
        notice.isOpen &&
          !notice.outcome && { label: 'Last day to challenge', value: formatTribunalDeadline(notice) },
      ]}
      {...cardProps}
    />
  );
}
