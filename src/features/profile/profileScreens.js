import { EditProfileScreen } from './screens/EditProfileScreen';
import { UserProfileScreen } from './screens/UserProfileScreen';

export const PROFILE_SCREENS = {
  EditProfile: EditProfileScreen,
  UserProfile: UserProfileScreen,
};
