import { MemoriesScreen } from './screens/MemoriesScreen';
import { MemoryViewerScreen } from './screens/MemoryViewerScreen';

export const MEMORY_SCREENS = {
  Memories: MemoriesScreen,
  MemoryViewer: MemoryViewerScreen,
};
