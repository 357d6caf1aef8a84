import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import AppText from './AppText';
import Badge from './Badge';
import Icon from './Icon';
import IconBox from './IconBox';
import Row from './Row';
import Touchable from './Touchable';
import useIsLargeText from './useIsLargeText';

/** `action` is a control at the end of the row, outside its pressable area. Large text takes the width of `icon` or `leading`. */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  caption,
  badge,
  value,
  trailing,
  action,
  isDestructive,
  onPress,
  style,
  children,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const leadingView = icon ? <IconBox icon={icon} tone={isDestructive ? 'danger' : tone} /> : leading;
  const lineCount = isLargeText ? undefined : 3;
  const Container = onPress ? Touchable : View;
  const showsChevron = Boolean(onPress) && trailing === undefined && !action;

  return (
    <Row style={style}>
      <Container onPress={onPress} style={styles.row} {...touchableProps}>
        {!isLargeText && leadingView}
        <View style={styles.text}>
          <AppText variant="row" tone={isDestructive ? 'danger' : undefined} numberOfLines={lineCount}>
            {title}
          </AppText>
          {Boolean(subtitle) && <AppText numberOfLines={lineCount}>{subtitle}</AppText>}
          {Boolean(badge || caption) && (
            <Row wrap style={badge && styles.badgeRow}>
              {badge && <Badge {...badge} />}
              {Boolean(caption) && (
                <AppText variant="caption" color="textMuted">
                  {caption}
                </AppText>
              )}
            </Row>
          )}
          {Boolean(value) && isLargeText && <AppText variant="bodyStrong">{value}</AppText>}
          {children}
        </View>
        {Boolean(value) && !isLargeText && (
          <AppText variant="bodyStrong" align="right" style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
        {showsChevron && <Icon name="chevron-forward" size={16} color="textMuted" />}
      </Container>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  badgeRow: { marginTop: spacing.xs, rowGap: spacing.xs },
  value: { maxWidth: '45%' },
});
