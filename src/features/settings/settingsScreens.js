import { AboutScreen } from './screens/AboutScreen';
import { BlockedUsersScreen } from './screens/BlockedUsersScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const SETTINGS_SCREENS = {
  About: AboutScreen,
  BlockedUsers: BlockedUsersScreen,
  DeleteAccount: DeleteAccountScreen,
  Settings: SettingsScreen,
};
