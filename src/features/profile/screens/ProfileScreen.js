import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { Screen } from '../../../components/Screen';
import { SkeletonBlock } from '../../../components/Skeleton';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { useRefetchOnScreenFocus } from '../../../components/useRefetchOnScreenFocus';
import { radii, spacing } from '../../../theme/theme';
import { ContactSection } from '../components/ContactSection';
import { OwnProfileHeader } from '../components/OwnProfileHeader';
import { TeammateSection } from '../components/TeammateSection';
import { WeeklyGoalCard } from '../components/WeeklyGoalCard';
import {
  useAccountQuery,
  useContactsQuery,
  useTeammatesQuery,
  useWeeklyProgressQuery,
} from '../profileQueries';

function ProfilePlaceholder({ queries }) {
  const failedQuery = queries.find(query => query.isError && !query.data);
  if (failedQuery) {
    return (
      <ErrorState
        title="We couldn't load your profile"
        query={failedQuery}
        onRetry={() => queries.forEach(query => query.refetch())}
      />
    );
  }
  return (
    <ListSkeleton hasAvatars hasGutter={false}>
      <SkeletonBlock height={214} radius={radii.hero} />
    </ListSkeleton>
  );
}

export function ProfileScreen() {
  const { data: account } = useAccountQuery();
  const progressQuery = useWeeklyProgressQuery();
  const contactsQuery = useContactsQuery();
  const teammatesQuery = useTeammatesQuery();
  const queries = [progressQuery, contactsQuery, teammatesQuery];
  useRefetchOnScreenFocus(progressQuery);
  useRefetchOnScreenFocus(contactsQuery);
  useRefetchOnScreenFocus(teammatesQuery);

  const refreshControl = usePullToRefresh(queries);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen header={<OwnProfileHeader account={account} progress={progressQuery.data} />}>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
      >
        {queries.every(query => query.data) ? (
          <>
            <WeeklyGoalCard progress={progressQuery.data} weeklyGoal={account.weeklyGoal} />
            <ContactSection query={contactsQuery} />
            <TeammateSection query={teammatesQuery} />
          </>
        ) : (
          <ProfilePlaceholder queries={queries} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: 0 },
});
