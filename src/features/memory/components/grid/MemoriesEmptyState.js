import { View } from 'react-native';

import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { Icon } from '../../../../components/Icon';
import { SportTile } from '../../../../components/SportTile';
import { radii, shadows, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';

const PICTURE_SIZE = 104;

export function MemoriesEmptyState({ sport, onAdd }) {
  const styles = useStyles();
  const illustration = (
    <View style={styles.prints}>
      <View style={[styles.print, styles.leftPrint]}>
        <SportTile sport={sport} width={PICTURE_SIZE} />
      </View>
      <View style={[styles.print, styles.rightPrint]}>
        <View style={styles.mealPicture}>
          <Icon name="silverware-fork-knife" size={44} color="onPrimary" />
        </View>
      </View>
    </View>
  );

  return (
    <EmptyState
      illustration={illustration}
      title="No memories yet"
      message="Share photos and videos from the game and the table. Only this group sees them."
    >
      <Button
        icon="camera-outline"
        label="Add the first one"
        style={styles.button}
        onPress={onAdd}
      />
    </EmptyState>
  );
}

const useStyles = createStylesHook(colors => ({
  prints: { flexDirection: 'row', marginBottom: spacing.gutter },
  print: {
    marginHorizontal: -spacing.sm,
    padding: 6,
    paddingBottom: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.onColor,
    ...shadows.floating,
  },
  leftPrint: { transform: [{ rotate: '-9deg' }] },
  rightPrint: { top: spacing.md, transform: [{ rotate: '8deg' }] },
  mealPicture: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
  button: { alignSelf: 'stretch' },
}));
