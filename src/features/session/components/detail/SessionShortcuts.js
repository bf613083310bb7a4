import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { radii, sizes, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { hasTicket } from '../../sessionRules';

export function SessionShortcuts({ session }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const shortcuts = [
    { label: 'Chat', icon: 'message-text-outline', routeName: 'Chat' },
    { label: 'Memories', icon: 'image-multiple-outline', routeName: 'Memories' },
    hasTicket(session)
      ? { label: 'Ticket', icon: 'ticket-confirmation-outline', routeName: 'Ticket' }
      : { label: 'Group', icon: 'account-multiple-outline', routeName: 'Participants' },
  ];

  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, routeName }) => (
        <Touchable
          key={label}
          aria-label={label}
          style={styles.shortcut}
          onPress={() => navigation.navigate(routeName, { sessionId: session.id })}
        >
          <Icon name={icon} size={18} />
          <Text variant={isNarrow ? 'small' : 'body'} weight="semiBold">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
}));
