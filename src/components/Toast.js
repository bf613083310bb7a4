import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../api/errorMessages';
import { radii, shadows, spacing } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function showToast({ title, message, icon = 'check', tone = 'primary', onPress }) {
  Toast.show({ type: 'card', props: { title, message, icon, tone, onPress } });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

export function showFailureToast(title, message) {
  showToast({ title, message, icon: 'alert-circle-outline', tone: 'error' });
}

export function showErrorToast(error) {
  showFailureToast(getErrorMessage(error));
}

function ToastCard({ title, message, icon, tone, onPress }) {
  const styles = useStyles();

  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <Touchable role="alert" style={styles.card} onPress={handlePress}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.text}>
        <Text hasLimitedScale weight="semiBold" color="onColor">
          {title}
        </Text>
        {Boolean(message) && (
          <Text hasLimitedScale variant="small" color="inverseTextSecondary" numberOfLines={3}>
            {message}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const TOAST_CONFIG = {
  card: ({ props }) => <ToastCard {...props} />,
  // The library mounts its default type before the first toast.
  success: () => null,
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    backgroundColor: colors.inverse,
    ...shadows.floating,
  },
  text: { flex: 1 },
}));
