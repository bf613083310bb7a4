import { ChatScreen } from './screens/ChatScreen';

export const CHAT_SCREENS = { Chat: ChatScreen };
