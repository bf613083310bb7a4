import { View } from 'react-native';

import { CheckMark } from '../../../../components/CheckMark';
import { Icon } from '../../../../components/Icon';
import { SportSurface } from '../../../../components/SportSurface';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { radii, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';

export function SportGrid({ sports, selectedName, onSelect }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Sport" style={styles.grid}>
      {sports.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            style={[styles.cell, isSelected && styles.selectedCell]}
            onPress={() => onSelect(name)}
          >
            <SportSurface sport={name} zoom="close" style={styles.tile}>
              <View style={styles.iconRow}>
                <Icon name={icon} size={32} color="onColor" />
                {isSelected && <CheckMark isChecked />}
              </View>
              <Text variant="heading" color="onColor" hasLimitedScale>
                {name}
              </Text>
            </SportSurface>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  cell: {
    width: '50%',
    padding: 3,
    borderRadius: radii.tile + 6,
    borderWidth: 3,
    borderColor: colors.transparent,
  },
  selectedCell: { borderColor: colors.primary },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 116,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  iconRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
