import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useChatRows, useMarkThreadRead } from '../../hooks/useMessaging';
import { colors, spacing } from '../../styles/theme';
import { AppText, Callout, EmptyState, QueryState, ScrollContent } from '../ui';
import MessageRow from './MessageRow';

// A new message scrolls into view only if the user is already near the end of the chat.
const VISIBLE_CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const getRowKey = (row) => row.id;

function RetryCallout({ message, onRetry }) {
  return (
    <View style={styles.notice}>
      <Callout tone="warning" message={message} action={{ title: 'Retry', onPress: onRetry }} />
    </View>
  );
}

function OlderMessagesStatus({ query }) {
  if (query.isFetching) {
    return (
      <ActivityIndicator aria-label="Loading earlier messages" color={colors.primary} style={styles.notice} />
    );
  }
  if (query.isPaused) {
    return (
      <AppText variant="caption" align="center" style={styles.notice}>
        Earlier messages will load when you’re back online.
      </AppText>
    );
  }
  return (
    query.isError && (
      <RetryCallout message="Earlier messages didn’t load." onRetry={() => query.fetchNextPage()} />
    )
  );
}

/** The messages of `thread`, newest at the bottom. Displaying them marks them as read. */
export default function MessageList({ ref, thread, emptyMessage }) {
  const { user } = useAuth();
  const { rows, recentQuery, olderQuery, hasOlderMessages } = useChatRows(thread.id);
  useMarkThreadRead(thread, recentQuery.data?.items[0]?.id);

  if (rows.length === 0) {
    return (
      <ScrollContent>
        <QueryState query={recentQuery} skeleton="list">
          {() => <EmptyState illustration="messages" title="No messages yet" message={emptyMessage} />}
        </QueryState>
      </ScrollContent>
    );
  }

  function fetchOlderMessages() {
    if (hasOlderMessages && olderQuery.fetchStatus === 'idle' && !olderQuery.isError)
      olderQuery.fetchNextPage();
  }

  return (
    <FlatList
      ref={ref}
      inverted
      testID="message-list"
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item }) => <MessageRow row={item} isOwn={item.senderId === user.id} />}
      ListHeaderComponent={
        recentQuery.isError ? (
          <RetryCallout message="New messages didn’t load." onRetry={() => recentQuery.refetch()} />
        ) : null
      }
      ListFooterComponent={<OlderMessagesStatus query={olderQuery} />}
      onEndReached={fetchOlderMessages}
      initialNumToRender={15}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  notice: { paddingVertical: spacing.md },
});
