import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { loadNextPage } from '../../../api/pagination';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { LoadMoreButton } from '../../../components/LoadMoreButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { spacing } from '../../../theme/theme';
import { PersonRow } from '../../profile/components/PersonRow';
import { RowButton } from '../../profile/components/RowButton';
import { useBlockedUsersQuery, useUnblockUserMutation } from '../../profile/profileQueries';

function BlockedUserRow({ user }) {
  const unblockMutation = useUnblockUserMutation();
  return (
    <PersonRow user={user}>
      <RowButton
        icon="lock-open-variant-outline"
        label="Unblock"
        aria-label={`Unblock ${user.displayName}`}
        isLoading={unblockMutation.isPending}
        onPress={() => unblockMutation.mutate(user.id)}
      />
    </PersonRow>
  );
}

function ListPlaceholder({ query }) {
  if (query.data) {
    return (
      <EmptyState
        icon="account-check-outline"
        title="You haven't blocked anyone"
        message="To block someone, open their profile and use the menu at the top."
      />
    );
  }
  if (query.isError) {
    return <ErrorState title="We couldn't load this list" query={query} />;
  }
  return <ListSkeleton hasAvatars hasGutter={false} />;
}

export function BlockedUsersScreen() {
  const insets = useSafeAreaInsets();
  const query = useBlockedUsersQuery();
  return (
    <Screen header={<ScreenHeader title="Blocked users" />}>
      <FlatList
        data={query.data}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        ListEmptyComponent={<ListPlaceholder query={query} />}
        ListFooterComponent={<LoadMoreButton query={query} />}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom }]}
        onEndReached={() => loadNextPage(query)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingHorizontal: spacing.gutter } });
