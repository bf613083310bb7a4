import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/theme';
import { Text } from './Text';

/** The header of a tab screen. `children` follow the title. */
export function TabHeader({ overline, title, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {Boolean(overline) && (
          <Text variant="small" color="textSecondary">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="headline" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
