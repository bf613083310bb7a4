import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { entryQueued, selectPartition } from '../../../services/queueSlice';
import { joinDetails } from '../../../utils/text';
import { formatDay } from '../../../utils/wallTime';
import { MediaSourceSheet } from '../../media/components/MediaSourceSheet';
import { createSessionScreen } from '../../session/createSessionScreen';
import { getLockedSlot } from '../../session/sessionRules';
import { MemoriesEmptyState } from '../components/grid/MemoriesEmptyState';
import { MemoryGrid, MemoryGridSkeleton } from '../components/grid/MemoryGrid';
import { useMemoriesQuery, useMemoryEvents } from '../memoryQueries';

function MemoriesContent({ session, onAdd }) {
  const query = useMemoriesQuery(session.id);
  const uploads = useSelector(
    state => selectPartition(state, { type: 'memory', targetId: session.id }),
    shallowEqual,
  );

  if (uploads.length > 0 || query.data?.length > 0) {
    return <MemoryGrid query={query} uploads={uploads} />;
  }
  if (query.data) {
    return <MemoriesEmptyState sport={session.sport} onAdd={onAdd} />;
  }
  if (query.isError) {
    return <ErrorState title="We couldn't load the memories" query={query} />;
  }
  return <MemoryGridSkeleton />;
}

function Memories({ session }) {
  const dispatch = useDispatch();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const openSourceSheet = () => setIsChoosingSource(true);
  useMemoryEvents(session.id);

  const slot = getLockedSlot(session);
  const subtitle = joinDetails(session.sport, slot && formatDay(slot.localStart));
  const header = (
    <ScreenHeader title="Memories" subtitle={subtitle}>
      <IconButton variant="primary" icon="plus" label="Add a memory" onPress={openSourceSheet} />
    </ScreenHeader>
  );

  function queueUpload(file) {
    dispatch(entryQueued({ type: 'memory', targetId: session.id, payload: { file } }));
  }

  return (
    <Screen header={header} offlineMessage="You're offline. Uploads will start when you're back.">
      <MemoriesContent session={session} onAdd={openSourceSheet} />
      <MediaSourceSheet
        isVisible={isChoosingSource}
        title="Add a memory"
        allowVideo
        onSelect={queueUpload}
        onClose={() => setIsChoosingSource(false)}
      />
    </Screen>
  );
}

export const MemoriesScreen = createSessionScreen(Memories);
