import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SportTile } from '../../../components/SportTile';
import { radii, spacing } from '../../../theme/theme';

const SPORT_ROWS = [
  ['Golf', 'Padel', 'Football', 'Tennis', 'Cycling'],
  ['Table tennis', 'Basketball', 'Running', 'Weight training', 'Badminton'],
];
const TILT_RADIANS = 0.12;
const TILE_GAP = 10;
const TILE_ASPECT_RATIO = 1.46;
const MIN_TILE_HEIGHT = 54;

function computeRows({ width, height }) {
  const availableHeight = height - width * Math.tan(TILT_RADIANS);
  const fittingRowCount = Math.floor(availableHeight / (MIN_TILE_HEIGHT + TILE_GAP));
  const rows = SPORT_ROWS.slice(0, Math.max(fittingRowCount, 0));
  return rows.map(sports => ({ sports, tileHeight: availableHeight / rows.length - TILE_GAP }));
}

/** Fills the height that the form leaves, with fewer rows on a small screen. */
export function SportMosaic() {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  return (
    <View aria-hidden style={styles.frame} onLayout={event => setFrame(event.nativeEvent.layout)}>
      <View style={styles.grid}>
        {computeRows(frame).map(({ sports, tileHeight }) => (
          <View key={sports[0]} style={styles.row}>
            {sports.map(sport => (
              <SportTile
                key={sport}
                sport={sport}
                width={tileHeight * TILE_ASPECT_RATIO}
                height={tileHeight}
                style={styles.tile}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.gutter,
    overflow: 'hidden',
  },
  grid: { position: 'absolute', gap: TILE_GAP, transform: [{ rotate: `${-TILT_RADIANS}rad` }] },
  row: { flexDirection: 'row', gap: TILE_GAP },
  tile: { borderRadius: radii.tile },
});
