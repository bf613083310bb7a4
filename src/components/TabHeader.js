import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/theme';
import { HeaderTitle } from './HeaderTitle';

/** The header of a tab screen. `children` follow the title. */
export function TabHeader({ children, ...titleProps }) {
  return (
    <View style={styles.header}>
      <HeaderTitle variant="headline" {...titleProps} />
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
});
