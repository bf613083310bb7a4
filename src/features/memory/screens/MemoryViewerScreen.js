import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { loadNextPage } from '../../../api/pagination';
import { Screen } from '../../../components/Screen';
import { createStylesHook } from '../../../theme/ThemeContext';
import { ReactionPanel } from '../components/reactions/ReactionPanel';
import { ReactionSummary } from '../components/reactions/ReactionSummary';
import { MemoryPager } from '../components/viewer/MemoryPager';
import { ThumbnailStrip } from '../components/viewer/ThumbnailStrip';
import { ViewerHeader } from '../components/viewer/ViewerHeader';
import { useMemoriesQuery } from '../memoryQueries';
import { useCurrentMemory } from '../useCurrentMemory';

/** Opens above `MemoriesScreen`, which keeps the data live and shows why there is none. */
export function MemoryViewerScreen({ navigation, route }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const query = useMemoriesQuery(route.params.sessionId);
  const memories = query.data ?? [];
  const { memory, index, selectIndex } = useCurrentMemory(memories, route.params.memoryId);
  const [panel, setPanel] = useState(null);

  // A horizontal swipe turns the page, so swipe back is off. A downward swipe closes the viewer.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  useEffect(() => {
    if (!memory && isFocused) {
      navigation.goBack();
    }
  }, [memory, isFocused, navigation]);

  if (!memory) {
    return null;
  }

  const isPanelOpen = panel?.memoryId === memory.id;
  return (
    <Screen isFullBleed>
      {isFocused && <StatusBar barStyle="light-content" />}
      <KeyboardAvoidingView behavior="padding" style={[styles.viewer, { paddingTop: insets.top }]}>
        {!isPanelOpen && <ViewerHeader key={`header:${memory.id}`} memory={memory} />}
        <MemoryPager
          memories={memories}
          index={index}
          isSwipeEnabled={!isPanelOpen}
          onIndexChange={selectIndex}
        />
        {isPanelOpen ? (
          <ReactionPanel memory={memory} type={panel.type} onClose={() => setPanel(null)} />
        ) : (
          <>
            <ThumbnailStrip
              memories={memories}
              index={index}
              onIndexChange={selectIndex}
              onEndReached={() => loadNextPage(query)}
            />
            <ReactionSummary
              key={memory.id}
              memory={memory}
              onOpenPanel={type => setPanel({ memoryId: memory.id, type })}
            />
          </>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  viewer: { flex: 1, backgroundColor: colors.backdrop },
}));
