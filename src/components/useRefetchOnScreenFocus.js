import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Tab screens stay mounted, so `query` would otherwise keep its data between visits. */
export function useRefetchOnScreenFocus({ isEnabled, refetch }) {
  const navigation = useNavigation();
  useEffect(() => {
    if (isEnabled) {
      return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
    }
  }, [navigation, isEnabled, refetch]);
}
