import { View } from 'react-native';

import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { radii, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { useTimeFormat } from '../../../../utils/useTimeFormat';

export function TimeGrid({ wallTimes, selectedWallTimes, onToggle, onPickOther }) {
  const styles = useStyles();
  const { formatTime } = useTimeFormat();
  return (
    <View style={styles.grid}>
      {wallTimes.map(wallTime => {
        const isSelected = selectedWallTimes.includes(wallTime);
        return (
          <Card
            key={wallTime}
            role="checkbox"
            aria-checked={isSelected}
            isSelected={isSelected}
            style={styles.cell}
            onPress={() => onToggle(wallTime)}
          >
            <Text weight="semiBold">{formatTime(wallTime)}</Text>
          </Card>
        );
      })}
      <Card style={[styles.cell, styles.otherCell]} onPress={onPickOther}>
        <Text weight="semiBold" color="accent">
          Other time
        </Text>
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    flexBasis: '30%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  otherCell: { borderStyle: 'dashed', borderColor: colors.accent },
}));
