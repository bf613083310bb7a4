const MEGABYTE = 1024 * 1024;
const MAX_SIZE_BYTES = { photo: 10 * MEGABYTE, video: 100 * MEGABYTE };
const DURATION_TOLERANCE_SEC = 1;

export const MAX_VIDEO_DURATION_SEC = 60;

/** Returns the error code with which the server would reject the photo or video `file`, or null. */
export function getLimitErrorCode(file) {
  if (file.type === 'video' && file.durationSec > MAX_VIDEO_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    return 'video_too_long';
  }
  return file.sizeBytes > MAX_SIZE_BYTES[file.type] ? `${file.type}_too_large` : null;
}

/** Formats a playback time as `1:05`. */
export function formatMediaTime(timeSec) {
  const seconds = Math.floor(timeSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
