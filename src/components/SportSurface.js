import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getSportStyle } from '../theme/sportStyles';
import { useTheme } from '../theme/ThemeContext';

// Court paths are 300×160. A wide view shows one end of the court; a close view fills a tile.
const VIEW_BOXES = { wide: '-100 -36 340 190', close: '90 10 190 130' };

/** A view in the colour of `sport`, with its court lines behind the children. */
export function SportSurface({ sport, zoom = 'wide', style, children }) {
  const { colors } = useTheme();
  const { color, courtPath } = getSportStyle(sport);
  return (
    <View style={[styles.surface, { backgroundColor: color }, style]}>
      <View aria-hidden style={styles.court}>
        <Svg
          width="100%"
          height="100%"
          viewBox={VIEW_BOXES[zoom]}
          preserveAspectRatio={zoom === 'wide' ? 'xMaxYMid meet' : 'xMidYMid slice'}
        >
          <Path
            d={courtPath}
            transform="rotate(-16 150 80)"
            fill="none"
            stroke={colors.onColor}
            strokeOpacity={0.2}
            strokeWidth={2.4}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  court: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
