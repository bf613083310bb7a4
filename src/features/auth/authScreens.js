import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { VerifyEmailScreen } from './screens/VerifyEmailScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export const SIGNED_OUT_SCREENS = { Welcome: WelcomeScreen, ResetPassword: ResetPasswordScreen };

export const AUTH_SCREENS = { VerifyEmail: VerifyEmailScreen };
