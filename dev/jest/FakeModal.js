import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Unlike the preset's mock, it calls `onDismiss` after it closes, as iOS does. */
export default function FakeModal({ visible = true, onDismiss, ...viewProps }) {
  const wasVisibleRef = useRef(visible);
  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') {
      onDismiss?.();
    }
    wasVisibleRef.current = visible;
  });
  return visible ? <View {...viewProps} /> : null;
}
