import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { findLoadedUrl, recordLoadedUrl } from '../api/loadedImageUrls';
import { useIsOffline } from '../services/connectivity';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30000;

function isUrlExpired(url) {
  const [, expiresSec] = url.match(/[?&]expires=(\d+)/) ?? [];
  return Number(expiresSec) * 1000 <= Date.now();
}

/**
 * Fills its parent with the image at a signed `url`. After a failure it renders `fallback` and
 * retries. An expired URL refetches the queries on screen, which supply a new one.
 */
export function RemoteImage({ url, resizeMode = 'cover', fallback = null }) {
  const queryClient = useQueryClient();
  const [failure, setFailure] = useState({ url: null, count: 0 });
  const [attemptIndex, setAttemptIndex] = useState(0);
  const hasFailed = failure.url === url;
  // Offline, attempts alternate between the URL that the image cache may hold and the current one.
  const usesLoadedUrl = useIsOffline() && attemptIndex % 2 === 0;
  const sourceUrl = (usesLoadedUrl && findLoadedUrl(queryClient, url)) || url;

  useEffect(() => {
    if (hasFailed) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * failure.count, MAX_RETRY_DELAY_MS);
      const timer = setTimeout(() => setAttemptIndex(index => index + 1), delayMs);
      return () => clearTimeout(timer);
    }
  }, [hasFailed, failure.count]);

  function handleError() {
    setFailure({ url, count: failure.count + 1 });
    if (isUrlExpired(url) && !hasFailed) {
      queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
    }
  }

  function handleLoad() {
    recordLoadedUrl(queryClient, sourceUrl);
    if (failure.url) {
      setFailure({ url: null, count: 0 });
    }
  }

  return (
    <>
      <Image
        key={attemptIndex}
        aria-hidden
        accessibilityIgnoresInvertColors
        source={{ uri: sourceUrl, cache: 'force-cache' }}
        resizeMode={resizeMode}
        style={StyleSheet.absoluteFill}
        onError={handleError}
        onLoad={handleLoad}
      />
      {hasFailed && fallback}
    </>
  );
}
