import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import Callout from './Callout';
import EmptyState from './EmptyState';
import PagedListCell from './PagedListCell';
import QueryState, { hasVisibleData } from './QueryState';
import ScrollContent from './ScrollContent';
import { useBottomInset } from './useBottomInset';
import useRefreshControl from './useRefreshControl';

// New rows are inserted at the top, where they must come into view.
const VISIBLE_CONTENT_POSITION = { disabled: true };

const getItemId = (item) => item.id;

/**
 * A virtualized list over `query`, an infinite query of `{items, nextCursor}` pages. `items` replaces
 * the query's rows, for example to add pending ones. Other props go to FlashList.
 */
export default function PagedList({ query, items, emptyState, header, ...listProps }) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const loadedItems = hasVisibleData(query) ? query.data.pages.flatMap((page) => page.items) : [];
  const visibleItems = items ?? loadedItems;

  if (visibleItems.length === 0) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        {header}
        <QueryState query={query} skeleton="list">
          {() => <EmptyState {...emptyState} />}
        </QueryState>
      </ScrollContent>
    );
  }

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) query.fetchNextPage();
  }

  return (
    <FlashList
      data={visibleItems}
      keyExtractor={getItemId}
      CellRendererComponent={PagedListCell}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <ListHeader>{header}</ListHeader> : null}
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={fetchNextPage}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, paddingBottom: bottomInset + spacing.xl }}
      {...listProps}
    />
  );
}

/** The empty view makes a gap below `children` only if they render something. */
function ListHeader({ children }) {
  return (
    <View style={styles.header}>
      {children}
      <View />
    </View>
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

function ListFooter({ query }) {
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.footer} />;
  }
  if (!query.isError) return null;

  const retryFetch = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  return (
    <View style={styles.footer}>
      <Callout
        tone="warning"
        message="Some of this list didn’t load."
        action={{ title: 'Retry', onPress: retryFetch }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.lg },
});
