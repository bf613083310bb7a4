import { AUTH_SCREENS } from '../features/auth/authScreens';
import { CHAT_SCREENS } from '../features/chat/chatScreens';
import { MEMORY_SCREENS } from '../features/memory/memoryScreens';
import { NOTIFICATION_SCREENS } from '../features/notification/notificationScreens';
import { PROFILE_SCREENS } from '../features/profile/profileScreens';
import { SESSION_SCREENS } from '../features/session/sessionScreens';
import { SETTINGS_SCREENS } from '../features/settings/settingsScreens';

/** The screens that open above the tabs, by route name. */
export const STACK_SCREENS = {
  ...AUTH_SCREENS,
  ...CHAT_SCREENS,
  ...MEMORY_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...PROFILE_SCREENS,
  ...SESSION_SCREENS,
  ...SETTINGS_SCREENS,
};
