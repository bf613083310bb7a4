import { View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';
import { formatAge } from '../../../utils/formatAge';
import { getKindStyle } from '../notificationKinds';

export function NotificationRow({ notification, onPress }) {
  const styles = useStyles();
  const { kind, title, body, isRead, createdAt } = notification;
  const age = formatAge(createdAt);

  return (
    <Touchable
      aria-label={[!isRead && 'Unread', title, body, age].filter(Boolean).join('. ')}
      style={styles.row}
      onPress={onPress}
    >
      <IconTile {...getKindStyle(kind)} />
      <View style={styles.text}>
        <Text variant="label" weight={isRead ? 'medium' : 'bold'} numberOfLines={2}>
          {title}
        </Text>
        <Text color={isRead ? 'textSecondary' : 'text'} numberOfLines={3}>
          {body}
        </Text>
      </View>
      <View style={styles.status}>
        <Text variant="small" hasLimitedScale color="textSecondary">
          {age}
        </Text>
        {!isRead && <View style={styles.unreadMark} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
  status: { alignItems: 'flex-end', gap: spacing.sm, paddingTop: 2 },
  unreadMark: { width: 12, height: 12, borderRadius: radii.full, backgroundColor: colors.primary },
}));
