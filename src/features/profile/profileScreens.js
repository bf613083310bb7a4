import { UserProfileScreen } from './screens/UserProfileScreen';

export const PROFILE_SCREENS = {
  UserProfile: UserProfileScreen,
};
