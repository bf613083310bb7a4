import { StyleSheet } from 'react-native';
import NativeMapView from 'react-native-maps';

import { useTheme } from '../../theme/ThemeContext';

const SPAN_DEGREES = 0.006;

/** Fills its parent, centred on `lat` and `lon`. It can be moved only with `onCenterChange`. */
export function MapView({ lat, lon, onCenterChange }) {
  const { isDark } = useTheme();
  const region = {
    latitude: lat,
    longitude: lon,
    latitudeDelta: SPAN_DEGREES,
    longitudeDelta: SPAN_DEGREES,
  };
  const modeProps = onCenterChange
    ? {
        initialRegion: region,
        onRegionChangeComplete: center =>
          onCenterChange({ lat: center.latitude, lon: center.longitude }),
      }
    : { region, liteMode: true, scrollEnabled: false, zoomEnabled: false };

  return (
    <NativeMapView
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      {...modeProps}
    />
  );
}
