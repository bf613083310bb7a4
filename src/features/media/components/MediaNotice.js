import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';

/** A card in the centre of a picture or viewfinder. `children` are the next actions. */
export function MediaNotice({ icon, message, children }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.card}>
        <Icon name={icon} size={32} color="inverseTextSecondary" />
        <Text role="alert" weight="medium" color="onColor" align="center">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.inverse,
  },
}));
