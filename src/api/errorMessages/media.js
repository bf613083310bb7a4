const VIDEO_SIZE_MESSAGE = 'Videos can be up to 100 MB. Trim it or choose another.';

export const MEDIA_MESSAGES = {
  file_missing: "That file isn't on your phone any more.",
  photo_too_large: 'Photos can be up to 10 MB. Choose a smaller one.',
  photo_too_many_pixels: 'Photos can be up to 25 megapixels, or 50 as JPEG. Choose a smaller one.',
  photo_unsupported: "That file isn't a photo we can open. Use JPEG, PNG, HEIC or WebP.",
  upload_too_large: VIDEO_SIZE_MESSAGE,
  video_too_large: VIDEO_SIZE_MESSAGE,
  video_too_long: 'Videos can be up to 60 seconds. Trim it or choose another.',
  video_too_many_pixels: 'Videos can be up to 4K. Choose another.',
  video_unsupported: "That file isn't a video we can play. Use MP4, MOV or WebM.",
  voice_too_large: 'Voice messages can be up to 25 MB. Record a shorter one.',
  voice_too_long: 'Voice messages can be up to 2 minutes. Record a shorter one.',
  voice_unsupported: "That recording didn't work. Record it again.",
  media_unavailable: 'That upload has expired. Add it again.',
  memory_not_found: 'This memory has been deleted.',
  comment_not_found: 'This comment has been deleted.',
};
