import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsInForeground } from '../../services/useIsInForeground';
import { useReadPositionMutation } from './chatQueries';

/** Marks the conversation read up to `sequence` while its screen is in the foreground. */
export function useReadTracking(conversationId, sequence) {
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsInForeground();
  const { mutate: setReadPosition } = useReadPositionMutation(conversationId);

  useEffect(() => {
    if (sequence && isScreenFocused && isAppActive) {
      setReadPosition(sequence);
    }
  }, [isAppActive, isScreenFocused, sequence, setReadPosition]);
}
