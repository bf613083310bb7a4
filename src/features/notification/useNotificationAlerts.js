import { useNavigation } from '@react-navigation/native';

import { showToast } from '../../components/Toast';
import { useRealtimeEvent } from '../../services/RealtimeContext';

export function useNotificationAlerts() {
  const navigation = useNavigation();
  useRealtimeEvent('notification:new', ({ title, body, sessionId }) =>
    showToast({
      title,
      message: body,
      icon: 'bell-outline',
      onPress: () => navigation.navigate('Session', { sessionId }),
    }),
  );
}
