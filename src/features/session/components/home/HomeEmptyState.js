import { View } from 'react-native';

import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { SportTile } from '../../../../components/SportTile';
import { radii, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { NewSessionButton } from '../NewSessionButton';

export function HomeEmptyState({ onEnterCode }) {
  const styles = useStyles();
  const illustration = (
    <View style={styles.tiles}>
      <SportTile sport="Football" width={104} height={124} style={[styles.tile, styles.leftTile]} />
      <View style={styles.frontFrame}>
        <SportTile sport="Padel" width={104} height={124} style={styles.tile} />
      </View>
      <SportTile sport="Tennis" width={104} height={124} style={[styles.tile, styles.rightTile]} />
    </View>
  );

  return (
    <EmptyState
      illustration={illustration}
      title="No sessions yet. Propose one."
      message="Offer a few times and share the link. Friends vote without the app."
    >
      <View style={styles.actions}>
        <NewSessionButton />
        <Button variant="link" label="I have a code" onPress={onEnterCode} />
      </View>
    </EmptyState>
  );
}

const useStyles = createStylesHook(colors => ({
  tiles: { flexDirection: 'row', marginBottom: spacing.gutter },
  tile: { borderRadius: radii.tile },
  frontFrame: {
    zIndex: 1,
    marginHorizontal: -28,
    padding: spacing.xs,
    borderRadius: radii.hero,
    backgroundColor: colors.background,
  },
  leftTile: { top: 18, transform: [{ rotate: '-12deg' }] },
  rightTile: { top: 18, transform: [{ rotate: '12deg' }] },
  actions: { alignSelf: 'stretch', gap: spacing.xs },
}));
