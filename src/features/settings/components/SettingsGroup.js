import { Children } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';

/** A card of rows with dividers between them. */
export function SettingsGroup({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Boolean(title) && (
        <Text role="heading" variant="caption" color="textSecondary">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  group: { gap: spacing.sm },
  card: { paddingVertical: 2 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
