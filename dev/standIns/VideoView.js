import { useEffect, useRef } from 'react';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' };

export function VideoView({ uri, isPaused, onProgress, onError }) {
  const videoRef = useRef(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current.pause();
    } else {
      // `play` rejects when `pause` interrupts it. The `error` event reports load failures.
      videoRef.current.play().catch(() => {});
    }
  }, [isPaused, uri]);

  return (
    <video
      ref={videoRef}
      src={uri}
      style={VIDEO_STYLE}
      loop
      playsInline
      onTimeUpdate={({ target }) =>
        onProgress?.({ positionSec: target.currentTime, durationSec: target.duration })
      }
      onError={({ target }) => onError?.(new Error(target.error.message))}
    />
  );
}
