import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { isRetryableError } from '../../api/errors';
import { useServices } from '../../services/ServicesContext';
import { uploadMedia } from './mediaApi';

const MAX_RETRY_COUNT = 3;

/**
 * `mutate(file)` resolves to the stored media. Without a network the mutation `isPaused`, and it
 * resumes by itself. `progress` is a fraction from 0 to 1. Unmounting cancels the upload.
 */
export function useUploadMutation() {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const signalRef = useRef(null);
  useEffect(() => {
    const controller = new AbortController();
    signalRef.current = controller.signal;
    return () => controller.abort();
  }, []);

  const mutation = useMutation({
    mutationFn(file) {
      setProgress(0);
      return uploadMedia(services, file, { signal: signalRef.current, onProgress: setProgress });
    },
    networkMode: 'online',
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && isRetryableError(error) && !signalRef.current.aborted,
  });
  return { ...mutation, progress };
}
