import { createStylesHook } from '../../../../theme/ThemeContext';
import { useTimeFormat } from '../../../../utils/useTimeFormat';
import { OptionCell, OptionGrid } from './OptionGrid';

export function TimeGrid({ wallTimes, selectedWallTimes, onToggle, onPickOther }) {
  const styles = useStyles();
  const { formatTime } = useTimeFormat();
  return (
    <OptionGrid>
      {wallTimes.map(wallTime => (
        <OptionCell
          key={wallTime}
          role="checkbox"
          label={formatTime(wallTime)}
          isSelected={selectedWallTimes.includes(wallTime)}
          onPress={() => onToggle(wallTime)}
        />
      ))}
      <OptionCell
        label="Other time"
        color="accent"
        style={styles.otherCell}
        onPress={onPickOther}
      />
    </OptionGrid>
  );
}

const useStyles = createStylesHook(colors => ({
  otherCell: { borderStyle: 'dashed', borderColor: colors.accent },
}));
