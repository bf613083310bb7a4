import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { loadNextPage } from '../../../../api/pagination';
import { ErrorState } from '../../../../components/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../../components/Skeleton';
import { usePullToRefresh } from '../../../../components/usePullToRefresh';
import { spacing } from '../../../../theme/theme';
import { MemoryTile } from './MemoryTile';
import { MosaicRow, TILES_PER_ROW } from './MosaicRow';
import { UploadTile } from './UploadTile';

function splitIntoRows(tiles) {
  return Array.from({ length: Math.ceil(tiles.length / TILES_PER_ROW) }, (_, rowIndex) =>
    tiles.slice(rowIndex * TILES_PER_ROW, (rowIndex + 1) * TILES_PER_ROW),
  );
}

export function MemoryGridSkeleton({ rowCount = 3 }) {
  const tiles = Array.from({ length: rowCount * TILES_PER_ROW }, (_, index) => (
    <SkeletonBlock key={index} height="100%" />
  ));
  return (
    <Skeleton>
      {splitIntoRows(tiles).map((row, index) => (
        <MosaicRow key={index} tiles={row} rowIndex={index} />
      ))}
    </Skeleton>
  );
}

function GridFooter({ query }) {
  if (query.isLoadingError || query.isFetchNextPageError) {
    const onRetry = query.isLoadingError ? query.refetch : query.fetchNextPage;
    return <ErrorState title="We couldn't load the rest" query={query} onRetry={onRetry} />;
  }
  return query.isPending || query.hasNextPage ? <MemoryGridSkeleton rowCount={1} /> : null;
}

/** Shows the queue entries in `uploads`, then the memories of `query`, newest first. */
export function MemoryGrid({ query, uploads }) {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh([query]);
  const listRef = useRef(null);
  const memories = query.data ?? [];
  const newestUploadId = uploads.at(-1)?.id;

  useEffect(() => {
    if (newestUploadId) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [newestUploadId]);

  const uploadTiles = uploads
    .filter(entry => !memories.some(memory => memory.id === entry.id))
    .map(entry => <UploadTile key={entry.id} entry={entry} />)
    .reverse();
  const memoryTiles = memories.map(memory => <MemoryTile key={memory.id} memory={memory} />);

  return (
    <FlatList
      ref={listRef}
      data={splitIntoRows([...uploadTiles, ...memoryTiles])}
      renderItem={({ item, index }) => <MosaicRow tiles={item} rowIndex={index} />}
      initialNumToRender={5}
      windowSize={5}
      contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom: insets.bottom + spacing.md }}
      refreshControl={refreshControl}
      ListFooterComponent={<GridFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
    />
  );
}
