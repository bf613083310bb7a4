import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { loadNextPage } from '../../../../api/pagination';
import { Chip } from '../../../../components/Chip';
import { Notice } from '../../../../components/Notice';
import { usePullToRefresh } from '../../../../components/usePullToRefresh';
import { spacing } from '../../../../theme/theme';
import { NextSessionCard } from './NextSessionCard';
import { SessionCard } from './SessionCard';

const FLOATING_BUTTON_CLEARANCE = 88;

export function SessionList({ upcomingQuery, pastQuery }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [isPastSelected, setIsPastSelected] = useState(false);
  const query = isPastSelected ? pastQuery : upcomingQuery;
  const refreshControl = usePullToRefresh([query]);
  const nextSession = upcomingQuery.data.find(summary => summary.attendance === 'confirmed');
  const openSession = summary => navigation.navigate('Session', { sessionId: summary.id });
  const emptyMessage = isPastSelected
    ? "Sessions you've played will show up here."
    : `Nothing ${nextSession ? 'else ' : ''}planned. Propose your next game.`;

  return (
    <FlatList
      ref={listRef}
      data={query.data.filter(summary => summary !== nextSession)}
      renderItem={({ item }) => <SessionCard summary={item} onPress={() => openSession(item)} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {nextSession && (
            <NextSessionCard summary={nextSession} onPress={() => openSession(nextSession)} />
          )}
          <View role="radiogroup" aria-label="Sessions to show" style={styles.periods}>
            <Chip
              label="Upcoming"
              isSelected={!isPastSelected}
              onPress={() => setIsPastSelected(false)}
            />
            <Chip
              label="Past"
              isSelected={isPastSelected}
              onPress={() => setIsPastSelected(true)}
            />
          </View>
        </View>
      }
      ListEmptyComponent={
        <Notice icon="calendar-blank-outline" tone="neutral" message={emptyMessage} />
      }
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: spacing.md },
  periods: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
