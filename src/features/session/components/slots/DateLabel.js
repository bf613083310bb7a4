import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components/Text';
import { formatDay } from '../../../../utils/wallTime';

/** Weekday, day and month in a column. The enclosing control carries the accessible label. */
export function DateLabel({ day, color }) {
  return (
    <View style={styles.column}>
      <Text variant="caption" color={color ?? 'textSecondary'} hasLimitedScale>
        {formatDay(day, 'EEE')}
      </Text>
      <Text variant="title" color={color} style={styles.dayNumber}>
        {formatDay(day, 'd')}
      </Text>
      <Text variant="tiny" color={color ?? 'textSecondary'} hasLimitedScale>
        {formatDay(day, 'MMM')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', minWidth: 40 },
  dayNumber: { lineHeight: 26 },
});
