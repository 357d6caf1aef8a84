import { useNavigation } from '@react-navigation/native';

import { formatDate } from '../../utils/dates';
import { formatRent } from '../../utils/money';
import { getNoticeBadge } from '../../utils/rentNotices';
import { ListCard } from '../ui';

export default function NoticeListCard({ notice }) {
  const navigation = useNavigation();
  const badge = getNoticeBadge(notice);
  const startDate = formatDate(notice.newRentStartDate ?? notice.effectiveDate);

  return (
    <ListCard
      icon="trending-up-outline"
      tone={badge.tone}
      title={`Notice for ${formatRent(notice.newRentPence ?? notice.proposedRentPence, notice.rentPeriod)}`}
      subtitle={`${notice.newRentStartDate ? 'From' : 'Proposed from'} ${startDate}`}
      badge={badge}
      onPress={() => navigation.navigate('RentNoticeDetail', { noticeId: notice.id })}
    />
  );
}
