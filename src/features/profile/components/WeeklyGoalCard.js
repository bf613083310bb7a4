import { View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../theme/theme';
import { createStylesHook, useTheme } from '../../../theme/ThemeContext';
import { describeGoalStatus, describeNextSession } from '../profileText';
import { WeekDays } from './WeekDays';

const FILL_DURATION_MS = 600;

function GoalRing({ doneCount, weeklyGoal }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const label = `${doneCount} of ${weeklyGoal}`;
  const hasTwoDigits = Math.max(doneCount, weeklyGoal) >= 10;
  return (
    <View accessible role="img" aria-label={`${label} sessions this week`}>
      <AnimatedCircularProgress
        size={112}
        width={12}
        rotation={0}
        lineCap="round"
        fill={Math.min(doneCount / weeklyGoal, 1) * 100}
        duration={isMotionReduced ? 0 : FILL_DURATION_MS}
        tintColor={colors.primary}
        backgroundColor={colors.inverseBorder}
      >
        {() => (
          <Text
            variant={hasTwoDigits ? 'heading' : 'title'}
            color="onColor"
            allowFontScaling={false}
          >
            {label}
          </Text>
        )}
      </AnimatedCircularProgress>
    </View>
  );
}

export function WeeklyGoalCard({ progress, weeklyGoal }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <GoalRing doneCount={progress.doneCount} weeklyGoal={weeklyGoal} />
        <View style={styles.text}>
          <Text variant="caption" color="inverseTextSecondary">
            Weekly goal
          </Text>
          <Text variant="title" color="onColor">
            {describeGoalStatus(progress, weeklyGoal)}
          </Text>
          <Text variant="small" color="inverseTextSecondary">
            {describeNextSession(progress, weeklyGoal)}
          </Text>
        </View>
      </View>
      <WeekDays days={progress.days} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    backgroundColor: colors.inverse,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  text: { flex: 1, gap: 2 },
}));
