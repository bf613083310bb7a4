export const MEDIA_MESSAGES = {};
