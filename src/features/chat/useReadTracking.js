import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useReadPositionMutation } from './chatQueries';

/** Marks the conversation read up to `sequence` while its screen is in the foreground. */
export function useReadTracking(conversationId, sequence) {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { mutate: setReadPosition } = useReadPositionMutation(conversationId);

  useEffect(() => {
    if (sequence && isScreenFocused && isAppActive) {
      setReadPosition(sequence);
    }
  }, [isAppActive, isScreenFocused, sequence, setReadPosition]);
}
