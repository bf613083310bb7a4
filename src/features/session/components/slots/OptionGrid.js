import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { radii, spacing } from '../../../../theme/theme';

/** Three columns of `OptionCell`. */
export function OptionGrid(viewProps) {
  return <View style={styles.grid} {...viewProps} />;
}

export function OptionCell({ label, color, style, ...cardProps }) {
  return (
    <Card aria-checked={cardProps.isSelected} style={[styles.cell, style]} {...cardProps}>
      <Text weight="semiBold" color={color} align="center" hasLimitedScale>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});
