import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../../../components/BottomSheet';
import { Chip } from '../../../../components/Chip';
import { SheetContent } from '../../../../components/SheetContent';
import { spacing } from '../../../../theme/theme';
import { formatDuration } from '../../../../utils/wallTime';

const DURATIONS_MIN = [15, 30, 45, 60, 75, 90, 105, 120, 150, 180, 240, 300];

export function DurationSheet({ isVisible, durationMin, onSelect, onClose }) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose}>
      <SheetContent title="How long will you play?">
        <View role="radiogroup" aria-label="Length" style={styles.options}>
          {DURATIONS_MIN.map(option => (
            <Chip
              key={option}
              label={formatDuration(option)}
              isSelected={option === durationMin}
              onPress={() => onSelect(option)}
            />
          ))}
        </View>
      </SheetContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
