import { useNavigation } from '@react-navigation/native';

import { useOpenRentNotices, useRentNotice } from '../../hooks/useRentNotices';
import { AppText, Button, ErrorState, QueryState, Section } from '../ui';
import CopyDisclaimer from './CopyDisclaimer';
import NoticeListCard from './NoticeListCard';
import NoticeSummaryCard from './NoticeSummaryCard';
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
  const navigation = useNavigation();
  const noticeQuery = useRentNotice(noticeId);

  function renderNotice(notice) {
    const openPdf = () => navigation.navigate('FileViewer', { fileId: notice.pdfFileId, title: 'Form 4A' });
    return (
      <>
        {notice.actions.includes('respond') ? (
          <NoticeSummaryCard notice={notice} tone="warning">
            <AppText color="textPrimary">If you do nothing, the new rent starts on its date.</AppText>
            <CopyDisclaimer notice={notice} />
            <Button title="Read the notice" icon="document-text-outline" variant="tinted" onPress={openPdf} />
          </NoticeSummaryCard>
        ) : (
          <NoticeListCard notice={notice} />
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
