import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { loadNextPage } from '../../../api/pagination';
import { LoadMoreButton } from '../../../components/LoadMoreButton';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';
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
  const refreshControl = usePullToRefresh([sessionsQuery]);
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

  const subtitle = isSortedByDate ? 'Public sessions, soonest first' : 'Public sessions near you';

  return (
    <Screen header={<TabHeader title="Discover" subtitle={subtitle} />}>
      <View style={styles.filters}>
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
  filters: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: 0 },
});
