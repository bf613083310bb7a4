import { StyleSheet, View } from 'react-native';

import { radii } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { TONES } from '../theme/tones';
import { Text } from './Text';

const MAX_COUNT = 99;

/** Decorative: the enclosing control's label must state the count. Renders nothing for 0. */
export function CountBadge({ count, tone = 'primary', style }) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  if (!count) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      <Text variant="tiny" weight="bold" color={content} hasLimitedScale>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.full,
  },
});
