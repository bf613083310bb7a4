import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from './Text';

export function ErrorText({ message }) {
  // iOS has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="small" weight="medium" color="error">
      {message}
    </Text>
  );
}
