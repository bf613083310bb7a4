import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/theme';
import { Text } from './Text';

export function SectionHeader({ title, hint }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
});
