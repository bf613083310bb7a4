import { InboxScreen } from './screens/InboxScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export const NOTIFICATION_SCREENS = {
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
};
