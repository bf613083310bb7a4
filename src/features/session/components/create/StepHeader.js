import { View } from 'react-native';

import { ScreenHeader } from '../../../../components/ScreenHeader';
import { radii, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';

const STEP_NUMBERS = [1, 2, 3];

export function StepHeader({ title, stepNumber }) {
  const styles = useStyles();
  return (
    <>
      <ScreenHeader title={title} subtitle={`Step ${stepNumber} of ${STEP_NUMBERS.length}`} />
      <View style={styles.progress}>
        {STEP_NUMBERS.map(number => (
          <View
            key={number}
            style={[styles.segment, number <= stepNumber && styles.reachedSegment]}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  progress: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
}));
