import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getSportStyle } from '../../../theme/sportStyles';
import { radii, spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';
import { formatDay } from '../../../utils/wallTime';

function describeDay({ day, sessions }) {
  const labels = sessions.map(({ sport, isDone }) => `${sport} ${isDone ? 'played' : 'planned'}`);
  return `${formatDay(day, 'EEEE')}: ${labels.join(', ') || 'no session'}`;
}

function WeekDay({ weekDay }) {
  const styles = useStyles();
  const { day, isToday, sessions } = weekDay;
  const [session] = sessions;
  return (
    <View accessible role="img" aria-label={describeDay(weekDay)} style={styles.day}>
      <View style={[styles.circle, session && (session.isDone ? styles.done : styles.planned)]}>
        {session && (
          <Icon
            name={getSportStyle(session.sport).icon}
            size={18}
            color={session.isDone ? 'onPrimary' : 'primary'}
          />
        )}
      </View>
      <Text
        variant="tiny"
        weight={isToday ? 'bold' : 'regular'}
        color={isToday ? 'primary' : 'inverseTextSecondary'}
      >
        {formatDay(day, 'EEEEE')}
      </Text>
    </View>
  );
}

export function WeekDays({ days }) {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {days.map(weekDay => (
        <WeekDay key={weekDay.day} weekDay={weekDay} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: radii.full,
    backgroundColor: colors.inverseBorder,
  },
  done: { backgroundColor: colors.primary },
  planned: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
}));
