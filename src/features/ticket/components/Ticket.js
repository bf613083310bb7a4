import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { radii } from '../../../theme/theme';
import { createStylesHook, useTheme } from '../../../theme/ThemeContext';
import { GameAct } from './GameAct';
import { RestaurantAct } from './RestaurantAct';

const NOTCH_SIZE = 28;

/** People post its image publicly, so it carries no share code or link. */
export function Ticket({ session }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.ticket}>
      <GameAct session={session} />
      <View aria-hidden style={styles.perforation}>
        <View style={styles.notch} />
        <Svg height={3} style={styles.dashes}>
          <Line
            x1={0}
            x2="100%"
            y1={1.5}
            y2={1.5}
            stroke={colors.background}
            strokeWidth={3}
            strokeDasharray="6 5"
          />
        </Svg>
        <View style={styles.notch} />
      </View>
      <RestaurantAct session={session} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  ticket: { borderRadius: radii.hero, overflow: 'hidden' },
  perforation: { zIndex: 1, flexDirection: 'row', alignItems: 'center', margin: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  dashes: { flex: 1 },
}));
