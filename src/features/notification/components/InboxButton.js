import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../../../components/CountBadge';
import { IconButton } from '../../../components/IconButton';
import { useUnreadCount } from '../notificationQueries';

export function InboxButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => navigation.navigate('Inbox')}
      />
      <CountBadge count={unreadCount} tone="alert" style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
});
