import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useReducedMotion } from 'react-native-reanimated';

import { useChatEvents } from '../features/chat/chatEvents';
import { useUnreadMessageCount } from '../features/chat/chatQueries';
import { MessagesScreen } from '../features/chat/screens/MessagesScreen';
import { useChatPrefetch } from '../features/chat/useChatPrefetch';
import { DiscoverScreen } from '../features/discover/screens/DiscoverScreen';
import { useNotificationAlerts } from '../features/notification/useNotificationAlerts';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { HomeScreen } from '../features/session/screens/HomeScreen';
import { useSessionEvents } from '../features/session/sessionEvents';
import { useSessionPrefetch } from '../features/session/useSessionPrefetch';
import { usePendingRoute } from './linking';
import { TabBar } from './TabBar';
import { TabSwipeArea } from './TabSwipeArea';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;
const renderSwipeArea = props => <TabSwipeArea {...props} />;

/** The root of the signed-in app. It stays mounted under every stack screen. */
export function TabNavigator() {
  const isMotionReduced = useReducedMotion();
  const unreadMessageCount = useUnreadMessageCount();
  usePendingRoute();
  useSessionEvents();
  useSessionPrefetch();
  useChatEvents();
  useChatPrefetch();
  useNotificationAlerts();

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderSwipeArea}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'shift' }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadMessageCount }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
