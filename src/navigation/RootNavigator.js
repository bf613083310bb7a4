import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { SIGNED_OUT_SCREENS } from '../features/auth/authScreens';
import { selectUserId } from '../features/auth/authSlice';
import { NotificationSync } from '../features/notification/components/NotificationSync';
import { useNotificationCleanup } from '../features/notification/localReminders';
import { useAccountQuery } from '../features/profile/profileQueries';
import { AccountLoadingScreen } from '../features/profile/screens/AccountLoadingScreen';
import { ProfileSetupScreen } from '../features/profile/screens/ProfileSetupScreen';
import { useTheme } from '../theme/ThemeContext';
import { useIncomingLinks } from './linking';
import { STACK_SCREENS } from './stackScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

// A route with other parameters opens as a new screen instead of reusing the current one.
const getRouteId = ({ params }) => JSON.stringify(params);

function TabsScreen() {
  return (
    <>
      <TabNavigator />
      <NotificationSync />
    </>
  );
}

function getAvailableScreens({ userId, account }) {
  if (!userId) {
    return SIGNED_OUT_SCREENS;
  }
  if (!account) {
    return { AccountLoading: AccountLoadingScreen };
  }
  if (!account.displayName) {
    return { ProfileSetup: ProfileSetupScreen };
  }
  return { Tabs: TabsScreen, ...STACK_SCREENS };
}

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const userId = useSelector(selectUserId);
  const { data: account } = useAccountQuery();
  useIncomingLinks();
  useNotificationCleanup();

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    // The key unmounts an account's screens at sign-out, before they can render without it.
    <NavigationContainer key={userId} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'fade' : 'slide_from_right',
          gestureEnabled: true,
          gestureDirection: 'horizontal',
          gestureResponseDistance: width,
        }}
      >
        {Object.entries(getAvailableScreens({ userId, account })).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={name in STACK_SCREENS ? getRouteId : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
