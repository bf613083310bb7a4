import { Linking, Platform } from 'react-native';

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),

  /** Returns a function that removes the listener. */
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openDirections: ({ lat, lon }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lon}`
        : `geo:${lat},${lon}?q=${lat},${lon}`,
    ),
};
