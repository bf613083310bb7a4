import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RemoteImage } from '../../../../components/RemoteImage';
import { SwipeDownArea } from '../../../media/components/SwipeDownArea';
import { VideoPlayer } from '../../../media/components/VideoPlayer';
import { ZoomablePhoto } from '../../../media/components/ZoomablePhoto';
import { getMemoriesKey } from '../../memoryCache';
import { getMemoryLabel } from '../../memoryText';

function VideoPage({ memory: { sessionId, media }, isCurrent }) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  if (!isCurrent || !isFocused) {
    return <RemoteImage url={media.thumbnailUrl} resizeMode="contain" />;
  }
  return (
    <VideoPlayer
      uri={media.url}
      posterUrl={media.thumbnailUrl}
      onError={() => queryClient.invalidateQueries({ queryKey: getMemoriesKey(sessionId) })}
    />
  );
}

export function MemoryPager({ memories, index, isSwipeEnabled, onIndexChange }) {
  const navigation = useNavigation();
  const { width } = useSafeAreaFrame();
  const [height, setHeight] = useState(0);
  const scrollViewRef = useRef(null);
  const scrolledIndexRef = useRef(index);
  const [zoomedId, setZoomedId] = useState(null);
  const isZoomed = zoomedId === memories[index].id;

  function scrollToCurrentPage() {
    scrolledIndexRef.current = index;
    scrollViewRef.current.scrollTo({ x: index * width, animated: false });
  }

  // The index also changes without a swipe: after a tap on a thumbnail, an upload or a deletion.
  useLayoutEffect(() => {
    if (scrolledIndexRef.current !== index) {
      scrollToCurrentPage();
    }
  });

  function handleScroll(event) {
    const scrolledIndex = Math.round(event.nativeEvent.contentOffset.x / width);
    if (scrolledIndex !== scrolledIndexRef.current && memories[scrolledIndex]) {
      scrolledIndexRef.current = scrolledIndex;
      onIndexChange(scrolledIndex);
    }
  }

  function renderContent(memory, isCurrent) {
    return memory.media.type === 'video' ? (
      <VideoPage memory={memory} isCurrent={isCurrent} />
    ) : (
      <ZoomablePhoto
        photo={memory.media}
        label={getMemoryLabel(memory)}
        isZoomed={isCurrent && isZoomed}
        onZoomChange={shouldZoom => setZoomedId(shouldZoom ? memory.id : null)}
      />
    );
  }

  return (
    <SwipeDownArea isEnabled={!isZoomed} onDismiss={() => navigation.goBack()}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        scrollEnabled={isSwipeEnabled && !isZoomed}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToCurrentPage}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        onScroll={handleScroll}
      >
        {memories.map((memory, pageIndex) => (
          <View key={memory.id} aria-hidden={pageIndex !== index} style={{ width, height }}>
            {/* Only the current page and its neighbours hold a decoded picture. */}
            {Math.abs(pageIndex - index) <= 1 && renderContent(memory, pageIndex === index)}
          </View>
        ))}
      </ScrollView>
    </SwipeDownArea>
  );
}
