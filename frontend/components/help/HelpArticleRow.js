import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { AppText, Icon, ListRow } from '../ui';

export default function HelpArticleRow({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <AppText style={styles.answer}>{answer}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: spacing.lg },
});
