import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { TONES } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone }) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text hasLimitedScale variant="small" weight="semiBold" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
});
