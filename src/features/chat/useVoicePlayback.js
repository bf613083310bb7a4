import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { showFailureToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { refreshMessages } from './chatCache';

/** `positionSec` is null unless this message's clip is playing. */
export function useVoicePlayback({ conversationId, mediaUrl }) {
  const { audio } = useServices();
  const queryClient = useQueryClient();
  const [positionSec, setPositionSec] = useState(null);
  const isPlaying = positionSec !== null;

  async function startPlayback() {
    setPositionSec(0);
    try {
      await audio.startPlayback(mediaUrl, {
        onProgress: progress => setPositionSec(progress.positionSec),
        onEnd: () => setPositionSec(null),
      });
    } catch {
      showFailureToast("We couldn't play that", 'Check your connection and try again.');
      // The signed URL may have expired.
      refreshMessages(queryClient, conversationId);
    }
  }

  const handleUnmount = useEffectEvent(() => {
    if (isPlaying) {
      audio.stopPlayback();
    }
  });
  useEffect(() => () => handleUnmount(), []);

  return {
    isPlaying,
    positionSec,
    togglePlayback: () => (isPlaying ? audio.stopPlayback() : startPlayback()),
  };
}
