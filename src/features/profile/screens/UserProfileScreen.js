import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { isNotFoundError } from '../../../api/errors';
import { loadNextPage } from '../../../api/pagination';
import { ErrorState } from '../../../components/ErrorState';
import { LoadMoreButton } from '../../../components/LoadMoreButton';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { UnavailableState } from '../../../components/UnavailableState';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { useRefetchOnScreenFocus } from '../../../components/useRefetchOnScreenFocus';
import { radii, sizes, spacing } from '../../../theme/theme';
import { selectUserId } from '../../auth/authSlice';
import { PublicSessionCard } from '../../discover/components/PublicSessionCard';
import { PublicSessionSkeleton } from '../../discover/components/PublicSessionSkeleton';
import { useOrganisedSessionsQuery } from '../../discover/discoverQueries';
import { UserProfileHeader } from '../components/UserProfileHeader';
import { UserProfileMenu } from '../components/UserProfileMenu';
import { useUserProfileQuery } from '../profileQueries';

function ProfilePlaceholder({ query }) {
  if (isNotFoundError(query.error)) {
    return (
      <UnavailableState
        icon="account-off-outline"
        title="This profile isn't available"
        message="The account may have been deleted."
      />
    );
  }
  if (query.isError) {
    return <ErrorState title="We couldn't load this profile" query={query} />;
  }
  return (
    <Skeleton style={[styles.content, styles.skeleton]}>
      <SkeletonBlock width={104} height={104} radius={radii.full} />
      <SkeletonBlock width="40%" height={28} />
      <SkeletonBlock width="55%" />
      <SkeletonBlock width="100%" height={sizes.control} />
    </Skeleton>
  );
}

function SessionsPlaceholder({ query, isBlocked }) {
  if (query.data) {
    const message = isBlocked
      ? 'Hidden while this person is blocked.'
      : 'No public sessions coming up.';
    return <Notice icon="calendar-blank-outline" tone="neutral" message={message} />;
  }
  if (query.isError) {
    return <ErrorState title="We couldn't load the sessions" query={query} />;
  }
  return <PublicSessionSkeleton cardCount={1} />;
}

export function UserProfileScreen({ route }) {
  const { userId } = route.params;
  const insets = useSafeAreaInsets();
  const isViewer = useSelector(selectUserId) === userId;
  const profileQuery = useUserProfileQuery(userId);
  const sessionsQuery = useOrganisedSessionsQuery(userId);
  useRefetchOnScreenFocus(sessionsQuery);
  const refreshControl = usePullToRefresh([profileQuery, sessionsQuery]);
  const profile = isNotFoundError(profileQuery.error) ? null : profileQuery.data;

  const header = (
    <ScreenHeader title="Profile">
      {profile && !isViewer && <UserProfileMenu profile={profile} />}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {profile ? (
        <FlatList
          data={sessionsQuery.data}
          renderItem={({ item }) => <PublicSessionCard session={item} />}
          ListHeaderComponent={<UserProfileHeader profile={profile} isViewer={isViewer} />}
          ListEmptyComponent={
            <SessionsPlaceholder query={sessionsQuery} isBlocked={profile.isBlocked} />
          }
          ListFooterComponent={<LoadMoreButton query={sessionsQuery} />}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
          refreshControl={refreshControl}
          onEndReached={() => loadNextPage(sessionsQuery)}
        />
      ) : (
        <ProfilePlaceholder query={profileQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  skeleton: { alignItems: 'center' },
});
