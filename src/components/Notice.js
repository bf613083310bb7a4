import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { TONES } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

export function Notice({ icon, tone, message }) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} />
      <Text weight="medium" color={content} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});
