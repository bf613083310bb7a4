import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { loadNextPage } from '../../../api/pagination';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { spacing } from '../../../theme/theme';
import { NewSessionButton } from '../../session/components/NewSessionButton';
import { PermissionPrompt, VerifyEmailPrompt } from '../components/DeliveryPrompts';
import { NotificationRow } from '../components/NotificationRow';
import {
  useInboxQuery,
  useMarkAllReadMutation,
  useMarkReadMutation,
  useUnreadCount,
} from '../notificationQueries';
import { getNotificationRoute } from '../notificationRoutes';

function InboxContent() {
  const navigation = useNavigation();
  const query = useInboxQuery();
  const markReadMutation = useMarkReadMutation();
  const refreshControl = usePullToRefresh([query]);
  const paddingBottom = useSafeAreaInsets().bottom;

  function openNotification(notification) {
    if (!notification.isRead) {
      markReadMutation.mutate(notification.id);
    }
    const { name, params } = getNotificationRoute(notification);
    navigation.navigate(name, params);
  }

  if (query.isError && !query.data) {
    return <ErrorState title="We couldn't load your notifications" query={query} />;
  }
  if (!query.data) {
    return <ListSkeleton />;
  }
  return (
    <FlatList
      data={query.data}
      renderItem={({ item }) => (
        <NotificationRow notification={item} onPress={() => openNotification(item)} />
      )}
      ListHeaderComponent={<PermissionPrompt fallback={<VerifyEmailPrompt />} />}
      ListEmptyComponent={
        <EmptyState
          icon="bell-outline"
          title="Nothing new yet"
          message="New players, locked times and reminders will show up here."
        >
          <NewSessionButton isPill />
        </EmptyState>
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

export function InboxScreen({ navigation }) {
  const unreadCount = useUnreadCount();
  const markAllReadMutation = useMarkAllReadMutation();

  const header = (
    <ScreenHeader title="Notifications" subtitle={unreadCount > 0 && `${unreadCount} unread`}>
      {unreadCount > 0 && (
        <IconButton
          icon="check-all"
          label="Mark all as read"
          disabled={markAllReadMutation.isPending}
          onPress={() => markAllReadMutation.mutate()}
        />
      )}
      <IconButton
        icon="cog-outline"
        label="Notification settings"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <InboxContent />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.gutter } });
