import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { useTabBarOffset } from './useBottomInset';

/** The floating tab bar. Reads `title`, `tabBarIconName` and `tabBarBadge` from screen options. */
export default function TabBar({ state, descriptors, navigation }) {
  const tabBarOffset = useTabBarOffset();

  function selectRoute(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.container, { paddingBottom: tabBarOffset }]}>
      <LinearGradient colors={[colors.backgroundClear, colors.background]} style={styles.fade} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => selectRoute(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({ options: { title, tabBarIconName, tabBarBadge }, isSelected, onPress }) {
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge} unread` : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? tabBarIconName : `${tabBarIconName}-outline`} size={22} color={color} />
        {Boolean(tabBarBadge) && (
          <View style={styles.badge}>
            <AppText variant="tabLabel" allowFontScaling={false}>
              {tabBarBadge > 9 ? '9+' : tabBarBadge}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {title}
      </AppText>
      <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  fade: { position: 'absolute', inset: 0 },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    marginHorizontal: sizes.tabBarMargin,
    paddingHorizontal: 6,
    borderRadius: radius.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: spacing.xs },
  label: { letterSpacing: -0.2 },
  underline: { width: 14, height: 2, borderRadius: 1, marginTop: 1 },
  selectedUnderline: { backgroundColor: colors.primary },
  badge: {
    position: 'absolute',
    top: -4,
    left: 14,
    minWidth: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 8,
    backgroundColor: colors.dangerFill,
  },
});
