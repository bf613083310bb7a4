import { ScrollView, View } from 'react-native';

import { radii, spacing } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

/** A centred message under an `icon` or `illustration`. `children` are the next actions. */
export function EmptyState({ icon, illustration, title, message, children }) {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {illustration ?? (
        <View style={styles.circle}>
          <Icon name={icon} size={40} color="textSecondary" />
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant={illustration ? 'title' : 'heading'} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: 64,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
  text: { gap: spacing.sm },
}));
