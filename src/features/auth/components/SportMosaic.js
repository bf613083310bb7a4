import { StyleSheet, View } from 'react-native';

import { SportTile } from '../../../components/SportTile';
import { radii, spacing } from '../../../theme/theme';

const SPORT_ROWS = [
  ['Hiking', 'Volleyball', 'Swimming', 'Badminton', 'Yoga'],
  ['Golf', 'Padel', 'Football', 'Tennis', 'Cycling'],
  ['Table tennis', 'Basketball', 'Running', 'Weight training', 'Badminton'],
];

/** Fills the height that the form leaves. The top rows are cropped on small screens. */
export function SportMosaic() {
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.grid}>
        {SPORT_ROWS.map(sports => (
          <View key={sports[0]} style={styles.row}>
            {sports.map(sport => (
              <SportTile key={sport} sport={sport} width={146} height={100} style={styles.tile} />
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
    minHeight: 130,
    marginHorizontal: -spacing.gutter,
    overflow: 'hidden',
  },
  grid: { position: 'absolute', bottom: 36, gap: 10, transform: [{ rotate: '-7deg' }] },
  row: { flexDirection: 'row', gap: 10 },
  tile: { borderRadius: radii.tile },
});
