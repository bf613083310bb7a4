import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { loadNextPage } from '../../../../api/pagination';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { useLongPressMenu } from '../../../../components/useLongPressMenu';
import { radii, shadows, spacing } from '../../../../theme/theme';
import { joinDetails } from '../../../../utils/text';
import { PhotoViewer } from '../../../media/components/PhotoViewer';
import { formatDaySeparator, useChatFormat } from '../../chatText';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';

const SCROLL_BUTTON_OFFSET = 400;
// A new message scrolls into view only if the list is near its newest end.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

const getRowKey = row => row.message.id;

export function MessageList({ listRef, rows, query, onRetry }) {
  const { formatSentTime } = useChatFormat();
  const menu = useLongPressMenu();
  const [photoMessage, setPhotoMessage] = useState(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const renderRow = useCallback(
    ({ item }) => (
      <MessageRow
        {...item}
        onLongPress={menu.openMenu}
        onOpenPhoto={setPhotoMessage}
        onRetry={onRetry}
      />
    ),
    [menu.openMenu, onRetry],
  );

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListFooterComponent={
          query.hasNextPage && (
            <Button
              variant="link"
              label="Earlier messages"
              isLoading={query.isFetching}
              onPress={() => loadNextPage(query)}
            />
          )
        }
        initialNumToRender={16}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        scrollEventThrottle={100}
        contentContainerStyle={styles.content}
        onEndReached={() => loadNextPage(query)}
        onScroll={event =>
          setIsScrolledBack(event.nativeEvent.contentOffset.y > SCROLL_BUTTON_OFFSET)
        }
      />
      {isScrolledBack && (
        <View style={styles.scrollButton}>
          <IconButton
            icon="chevron-down"
            label="Go to the latest message"
            onPress={() => listRef.current.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
      {menu.item && <MessageMenu menu={menu} />}
      {photoMessage && (
        <PhotoViewer
          photo={{ url: photoMessage.mediaUrl, thumbnailUrl: photoMessage.thumbnailUrl }}
          title={photoMessage.senderName}
          subtitle={joinDetails(
            formatDaySeparator(photoMessage.sentAt),
            formatSentTime(photoMessage.sentAt),
          )}
          onClose={() => setPhotoMessage(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingVertical: spacing.md },
  scrollButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.full,
    ...shadows.card,
  },
});
