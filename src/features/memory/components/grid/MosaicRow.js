import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { radii, spacing } from '../../../../theme/theme';

export const TILES_PER_ROW = 3;
const GAP = spacing.xs;

// A cell is [left, top, width, height] in thirds of the row's width.
const LARGE_LEFT = [
  [0, 0, 2, 2],
  [2, 0, 1, 1],
  [2, 1, 1, 1],
];
const LARGE_RIGHT = [
  [0, 0, 1, 1],
  [0, 1, 1, 1],
  [1, 0, 2, 2],
];
const THIRDS = [
  [0, 0, 1, 1],
  [1, 0, 1, 1],
  [2, 0, 1, 1],
];
const HALVES = [
  [0, 0, 1.5, 1.5],
  [1.5, 0, 1.5, 1.5],
];
const FULL_WIDTH = [[0, 0, 3, 2]];

const COMPLETE_ROW_LAYOUTS = [LARGE_LEFT, THIRDS, LARGE_RIGHT, THIRDS];
const INCOMPLETE_ROW_LAYOUTS = { 1: FULL_WIDTH, 2: HALVES };

/** Lays out one to three keyed `tiles` without a gap. The pattern varies with `rowIndex`. */
export function MosaicRow({ tiles, rowIndex }) {
  const unit = (useSafeAreaFrame().width - 2 * spacing.gutter + GAP) / TILES_PER_ROW;
  const cells =
    INCOMPLETE_ROW_LAYOUTS[tiles.length] ??
    COMPLETE_ROW_LAYOUTS[rowIndex % COMPLETE_ROW_LAYOUTS.length];
  const frames = cells.map(([left, top, width, height]) => ({
    left: spacing.gutter + left * unit,
    top: top * unit,
    width: width * unit - GAP,
    height: height * unit - GAP,
  }));

  return (
    <View style={{ height: Math.max(...frames.map(frame => frame.height)) + GAP }}>
      {tiles.map((tile, index) => (
        <View key={tile.key} style={[styles.cell, frames[index]]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', overflow: 'hidden', borderRadius: radii.control },
});
