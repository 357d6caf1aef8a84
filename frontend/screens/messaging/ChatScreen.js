import { useRef } from 'react';

import ChatHeader from '../../components/messaging/ChatHeader';
import MessageComposer from '../../components/messaging/MessageComposer';
import MessageList from '../../components/messaging/MessageList';
import ThreadDetailsSheet from '../../components/messaging/ThreadDetailsSheet';
import { useDisclosure } from '../../components/modals';
import { Callout, QueryScreen, Screen } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { useSendMessage, useThread } from '../../hooks/useMessaging';
import { isManager } from '../../utils/roles';
import { getThreadLabels } from '../../utils/threads';

const EMPTY_MESSAGES = {
  property: 'This is for the landlord and the agency. Tenants never see it.',
  tenancy: 'Messages here go to everyone on this tenancy and everyone who manages the home.',
  order: 'Agree access, dates and anything else about this order here.',
};

/** Return the notice for a tenancy thread that no tenant can currently read, or null. */
function getAudienceNotice(thread, user) {
  if (thread.isClosed) {
    return isManager(user)
      ? 'This tenancy has ended. Its tenants won’t see new messages.'
      : 'This tenancy has ended. You can still read your messages, but you can’t send new ones.';
  }
  const hasNoTenant =
    thread.contextType === 'tenancy' && !thread.members.some(({ role }) => role === 'tenant');
  return hasNoTenant ? 'No tenant has joined Fanlight yet. They’ll see your messages when they do.' : null;
}

function Chat({ thread }) {
  const { user } = useAuth();
  const { title, subtitle } = getThreadLabels(thread, user);
  const sendMessage = useSendMessage(thread);
  const detailsSheet = useDisclosure();
  const listRef = useRef(null);
  const notice = getAudienceNotice(thread, user);

  async function sendAndScroll(draft) {
    await sendMessage(draft);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      header={<ChatHeader title={title} subtitle={subtitle} onOpenDetails={detailsSheet.open} />}
      isScrollable={false}
      footer={
        <>
          {notice && <Callout tone="info" message={notice} />}
          {(!thread.isClosed || isManager(user)) && (
            <MessageComposer threadId={thread.id} onSend={sendAndScroll} />
          )}
        </>
      }
    >
      <MessageList ref={listRef} thread={thread} emptyMessage={EMPTY_MESSAGES[thread.contextType]} />
      <ThreadDetailsSheet thread={thread} {...detailsSheet.sheetProps} />
    </Screen>
  );
}

export default function ChatScreen({ route }) {
  const threadQuery = useThread(route.params.threadId);

  return (
    <QueryScreen query={threadQuery} title="Messages">
      {(thread) => <Chat key={thread.id} thread={thread} />}
    </QueryScreen>
  );
}
