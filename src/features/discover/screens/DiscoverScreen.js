import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { loadNextPage } from '../../../api/pagination';
import { LoadMoreButton } from '../../../components/LoadMoreButton';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { useRefetchOnScreenFocus } from '../../../components/useRefetchOnScreenFocus';
import { spacing } from '../../../theme/theme';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { usePositionQuery } from '../../place/placeQueries';
import { DiscoverFilters } from '../components/DiscoverFilters';
import { DiscoverPlaceholder } from '../components/DiscoverPlaceholder';
import { LocationPrompt } from '../components/LocationPrompt';
import { PublicSessionCard } from '../components/PublicSessionCard';
import { useDiscoverQuery } from '../discoverQueries';

const SEARCH_DEBOUNCE_MS = 200;

export function DiscoverScreen() {
  const [searchText, setSearchText] = useState('');
  const [sport, setSport] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const sessionsQuery = useDiscoverQuery({ query, sport });
  const positionQuery = usePositionQuery();
  const isSortedByDate = !positionQuery.isPending && !positionQuery.data;
  const refreshControl = usePullToRefresh(sessionsQuery);
  useRefetchOnScreenFocus(sessionsQuery);

  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, sport]);

  function clearFilters() {
    setSearchText('');
    setSport('');
  }

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="headline">
            Discover
          </Text>
          <Text variant="small" color="textSecondary">
            {isSortedByDate ? 'Public sessions, soonest first' : 'Public sessions near you'}
          </Text>
        </View>
        <DiscoverFilters
          searchText={searchText}
          sport={sport}
          onChangeSearchText={setSearchText}
          onChangeSport={setSport}
        />
      </View>
      <FlatList
        ref={listRef}
        data={sessionsQuery.data}
        renderItem={({ item }) => <PublicSessionCard session={item} />}
        ListHeaderComponent={isSortedByDate ? LocationPrompt : null}
        ListEmptyComponent={
          <DiscoverPlaceholder
            query={sessionsQuery}
            isFiltered={Boolean(query || sport)}
            onClearFilters={clearFilters}
          />
        }
        ListFooterComponent={<LoadMoreButton query={sessionsQuery} />}
        contentContainerStyle={styles.list}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={() => loadNextPage(sessionsQuery)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  title: { marginTop: spacing.md, marginBottom: spacing.xs },
  list: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
});
