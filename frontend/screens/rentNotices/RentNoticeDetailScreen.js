import { Linking } from 'react-native';

import FileCard from '../../components/files/FileCard';
import CopyDisclaimer from '../../components/rentNotices/CopyDisclaimer';
import ManageNoticeSection from '../../components/rentNotices/ManageNoticeSection';
import NoticeSummaryCard from '../../components/rentNotices/NoticeSummaryCard';
import RecipientsSection from '../../components/rentNotices/RecipientsSection';
import ResponseButtons from '../../components/rentNotices/ResponseButtons';
import { Button, Callout, Card, ListCard, QueryScreen, Screen, Section, Timeline } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { useRentNotice } from '../../hooks/useRentNotices';
import { formatDate, formatDateTime } from '../../utils/dates';
import { describeNotice, getNoticeBadge, isPaperDue } from '../../utils/rentNotices';
import { isManager } from '../../utils/roles';
import { joinDetails } from '../../utils/text';

const TITLE = 'Rent increase';
const TRIBUNAL_URL = 'https://www.gov.uk/guidance/apply-for-a-market-rent-determination';
const EVENT_MARKERS = {
  rentNoticeChallenged: { tone: 'warning', icon: 'pause' },
  rentNoticeNotServed: { tone: 'danger', icon: 'close' },
  rentNoticeWithdrawn: { tone: 'neutral', icon: 'close' },
  rentNoticeLapsed: { tone: 'neutral', icon: 'close' },
};

function toTimelineItem({ id, type, summary, actorName, createdAt }) {
  return {
    id,
    title: summary,
    caption: joinDetails(actorName, formatDateTime(createdAt)),
    ...EVENT_MARKERS[type],
  };
}

function getManagerAction(notice, navigation) {
  if (notice.status === 'notServed') {
    const onPress = () => navigation.replace('RentIncrease', { tenancyId: notice.tenancyId });
    return { title: 'Serve a new notice', onPress };
  }
  if (notice.status === 'challenged' && notice.actions.includes('recordOutcome')) {
    const onPress = () => navigation.navigate('RentNoticeOutcome', { noticeId: notice.id });
    return { title: 'Record the outcome', onPress };
  }
  return null;
}

export default function RentNoticeDetailScreen({ route, navigation }) {
  const noticeQuery = useRentNotice(route.params.noticeId);
  const isTenant = !isManager(useAuth().user);

  function renderNotice(notice) {
    const managerAction = !isTenant && getManagerAction(notice, navigation);
    const openPdf = () => navigation.navigate('FileViewer', { fileId: notice.pdfFileId, title: 'Form 4A' });

    return (
      <Screen
        title={TITLE}
        subtitle={notice.homeName}
        onRefresh={noticeQuery.refetch}
        footer={managerAction && <Button {...managerAction} />}
      >
        {!isTenant && isPaperDue(notice) && (
          <Callout
            tone="warning"
            icon="print-outline"
            title="Print and deliver this notice"
            message={`Every tenant must receive it by ${formatDate(notice.servedDate)}. If that doesn’t happen, withdraw it and serve a new one.`}
            action={{ title: 'Open to print', onPress: openPdf }}
          />
        )}
        <NoticeSummaryCard notice={notice} />
        <Callout tone={getNoticeBadge(notice).tone} message={describeNotice(notice, isTenant)} />
        {isTenant && <ResponseButtons notice={notice} />}
        <FileCard fileId={notice.pdfFileId} title="Form 4A" />
        {isTenant && notice.isOpen && <CopyDisclaimer notice={notice} />}
        {isTenant && notice.isOpen && !notice.outcome && (
          <ListCard
            icon="open-outline"
            tone="info"
            title="How to apply to the tribunal"
            subtitle="Form MR1 and guidance on GOV.UK"
            onPress={() => Linking.openURL(TRIBUNAL_URL)}
          />
        )}
        <RecipientsSection notice={notice} />
        {!isTenant && <ManageNoticeSection notice={notice} />}
        <Section title="History">
          <Card>
            <Timeline items={notice.timeline.map(toTimelineItem).reverse()} />
          </Card>
        </Section>
      </Screen>
    );
  }

  return (
    <QueryScreen query={noticeQuery} title={TITLE}>
      {renderNotice}
    </QueryScreen>
  );
}
