import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radii, spacing } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';

const TAB_ICONS = {
  Home: 'home-variant',
  Discover: 'compass',
  Messages: 'message-text',
  Profile: 'account-circle',
};
const SELECTED_ICON_SCALE = 1.18;

function TabButton({ name, isSelected, unreadCount, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textSecondary';
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? SELECTED_ICON_SCALE : 1) }],
  }));

  return (
    <Touchable
      role="tab"
      aria-label={unreadCount ? `${name}, ${unreadCount} unread` : name}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={onPress}
    >
      <Animated.View style={iconStyle}>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={color}
        />
      </Animated.View>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
      <Text variant="tiny" weight="semiBold" color={color} hasLimitedScale>
        {name}
      </Text>
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route) {
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          unreadCount={descriptors[route.key].options.tabBarBadge}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: spacing.xs },
  indicator: { width: 18, height: 3, borderRadius: radii.full },
  selectedIndicator: { backgroundColor: colors.primary },
}));
