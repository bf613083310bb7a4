import { format } from 'date-fns';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';
import { shadows, spacing } from '../../../theme/theme';
import { isolateDirection } from '../../../utils/text';
import { InboxButton } from '../../notification/components/InboxButton';
import { useAccountQuery } from '../../profile/profileQueries';
import { HomeEmptyState } from '../components/home/HomeEmptyState';
import { HomeSkeleton } from '../components/home/HomeSkeleton';
import { JoinByCodeSheet } from '../components/home/JoinByCodeSheet';
import { SessionList } from '../components/home/SessionList';
import { NewSessionButton } from '../components/NewSessionButton';
import { useSessionListQuery } from '../sessionQueries';

function HomeContent({ onEnterCode }) {
  const upcomingQuery = useSessionListQuery('upcoming');
  const pastQuery = useSessionListQuery('past');
  const queries = [upcomingQuery, pastQuery];

  const failedQuery = queries.find(query => query.isError && !query.data);
  if (failedQuery) {
    return (
      <ErrorState
        title="We couldn't load your sessions"
        query={failedQuery}
        onRetry={() => queries.forEach(query => query.refetch())}
      />
    );
  }
  if (queries.some(query => !query.data)) {
    return <HomeSkeleton />;
  }
  if (queries.every(query => query.data.length === 0)) {
    return <HomeEmptyState onEnterCode={onEnterCode} />;
  }
  return (
    <>
      <SessionList upcomingQuery={upcomingQuery} pastQuery={pastQuery} />
      <NewSessionButton isPill hasLimitedScale style={styles.floatingButton} />
    </>
  );
}

export function HomeScreen() {
  const { data: account } = useAccountQuery();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const openCodeSheet = () => setIsCodeSheetOpen(true);

  const header = (
    <TabHeader
      overline={format(new Date(), 'EEEE d MMMM')}
      title={`Hi, ${isolateDirection(account.displayName)}`}
    >
      <IconButton icon="link-variant-plus" label="Join with a code" onPress={openCodeSheet} />
      <InboxButton />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <HomeContent onEnterCode={openCodeSheet} />
      <JoinByCodeSheet isVisible={isCodeSheetOpen} onClose={() => setIsCodeSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    ...shadows.floating,
  },
});
