export const CHAT_MESSAGES = {};
