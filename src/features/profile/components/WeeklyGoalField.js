import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Stepper } from '../../../components/Stepper';
import { radii, spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';
import { formatCount } from '../../../utils/text';

const MAX_WEEKLY_GOAL = 14;

export function WeeklyGoalField({ value, onChange }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ListRow
        title="Weekly goal"
        subtitle={`${formatCount(value, 'session')} a week`}
        trailing={
          <Stepper
            label="weekly goal"
            value={value}
            min={1}
            max={MAX_WEEKLY_GOAL}
            onChange={onChange}
          />
        }
      />
      <View style={styles.scale}>
        {Array.from({ length: MAX_WEEKLY_GOAL }, (_, index) => (
          <View key={index} style={[styles.segment, index < value && styles.filledSegment]} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.sm },
  scale: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.primary },
}));
