import { useOpenRentNotices, useRentNotice } from '../../hooks/useRentNotices';
import { describeNotice } from '../../utils/rentNotices';
import { AppText, ErrorState, QueryState, Section } from '../ui';
import CopyDisclaimer from './CopyDisclaimer';
import NoticeListCard from './NoticeListCard';
import ResponseButtons from './ResponseButtons';

/** The tenant's open notices. Most tenants have none, so it shows no loading state. */
export default function TenantRentNoticeSection() {
  const noticesQuery = useOpenRentNotices();
  const hasFailed = noticesQuery.isError && !noticesQuery.data;
  if (!hasFailed && noticesQuery.items.length === 0) return null;

  return (
    <Section title="Rent increase">
      {hasFailed && <ErrorState isCompact error={noticesQuery.error} onRetry={noticesQuery.refetch} />}
      {noticesQuery.items.map(({ id }) => (
        <TenantNoticeCard key={id} noticeId={id} />
      ))}
    </Section>
  );
}

function TenantNoticeCard({ noticeId }) {
  const noticeQuery = useRentNotice(noticeId);

  function renderNotice(notice) {
    return (
      <>
        <NoticeListCard notice={notice} />
        {notice.actions.includes('respond') && (
          <>
            <AppText color="textPrimary">{describeNotice(notice, true)}</AppText>
            <CopyDisclaimer notice={notice} />
          </>
        )}
        <ResponseButtons notice={notice} />
      </>
    );
  }

  return (
    <QueryState query={noticeQuery} isCompact>
      {renderNotice}
    </QueryState>
  );
}
