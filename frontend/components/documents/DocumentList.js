import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDocuments } from '../../hooks/useDocuments';
import { spacing } from '../../styles/theme';
import { PagedList, Row, SearchBox } from '../ui';

/** A searchable list. `action` is shown beside the search box, once there is something to search. */
export default function DocumentList({ params, action, emptyState, ...listProps }) {
  const [searchText, setSearchText] = useState('');
  const query = useDocuments(params, searchText);
  const noMatchState = {
    illustration: 'search',
    title: 'No documents match',
    message: 'Try another word from the name or the category.',
    action: { title: 'Show all documents', variant: 'secondary', onPress: () => setSearchText('') },
  };

  return (
    <View style={styles.fill}>
      {Boolean(searchText || query.items.length) && (
        <Row style={styles.toolbar}>
          <View style={styles.fill}>
            <SearchBox label="Search documents" value={searchText} onChangeText={setSearchText} />
          </View>
          {action}
        </Row>
      )}
      <PagedList
        query={query}
        items={query.items}
        emptyState={searchText ? noMatchState : { illustration: 'documents', ...emptyState }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
});
