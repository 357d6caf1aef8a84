import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const MARKER_SIZE = 28;

/** Shows `items` ({title, description?, caption?, tone?, icon?, isUpcoming?}) top to bottom. */
export default function Timeline({ items }) {
  return (
    <View role="list">
      {items.map((item, index) => (
        <TimelineItem key={item.id ?? index} {...item} isLast={index === items.length - 1} />
      ))}
    </View>
  );
}

function TimelineItem({
  title,
  description,
  caption,
  tone = 'success',
  icon = 'checkmark',
  isUpcoming,
  isLast,
}) {
  return (
    <Row role="listitem" gap="md" align="stretch">
      <View style={styles.rail}>
        <View style={[styles.marker, isUpcoming ? styles.upcoming : { backgroundColor: tones[tone].tint }]}>
          {!isUpcoming && <Icon name={icon} size={15} tone={tone} />}
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <AppText variant="row" color={isUpcoming ? 'textMuted' : 'textPrimary'}>
          {title}
        </AppText>
        {Boolean(description) && <AppText>{description}</AppText>}
        {Boolean(caption) && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
  },
  upcoming: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.inputBorder },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  text: { flex: 1, gap: 2, paddingTop: spacing.xs },
  spaced: { paddingBottom: 20 },
});
