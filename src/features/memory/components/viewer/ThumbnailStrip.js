import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { radii, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { MediaImage } from '../../../media/components/MediaImage';

const ITEM_SIZE = 48;

const getItemLayout = (_, index) => ({ length: ITEM_SIZE, offset: ITEM_SIZE * index, index });

/** The visible equivalent of swiping between memories. */
export function ThumbnailStrip({ memories, index, onIndexChange, onEndReached }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
  }, [index, isMotionReduced]);

  if (memories.length < 2) {
    return null;
  }
  return (
    <FlatList
      ref={listRef}
      horizontal
      data={memories}
      renderItem={({ item: { media }, index: itemIndex }) => (
        <Touchable
          aria-label={`Show ${media.type} ${itemIndex + 1} of ${memories.length}`}
          disabled={itemIndex === index}
          style={[styles.item, itemIndex === index && styles.currentItem]}
          onPress={() => onIndexChange(itemIndex)}
        >
          <MediaImage url={media.thumbnailUrl} style={styles.thumbnail}>
            {media.type === 'video' && <Icon name="play" color="onColor" />}
          </MediaImage>
        </Touchable>
      )}
      getItemLayout={getItemLayout}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onEndReached={onEndReached}
      onLayout={() => listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: false })}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  strip: { flexGrow: 0, marginTop: spacing.sm, marginHorizontal: spacing.md },
  content: { flexGrow: 1, justifyContent: 'center' },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    padding: 1,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    opacity: 0.6,
  },
  currentItem: { borderColor: colors.primary, opacity: 1 },
  thumbnail: { flex: 1, borderRadius: radii.control - 3, backgroundColor: colors.inverseBorder },
}));
