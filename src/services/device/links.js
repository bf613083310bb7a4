import { Linking, Platform } from 'react-native';

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),

  /** Returns a function that removes the listener. */
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openUrl: url => Linking.openURL(url),

  openDirections({ lat, lon }) {
    const destination = `${lat},${lon}`;
    if (Platform.OS === 'ios') {
      return Linking.openURL(`https://maps.apple.com/?daddr=${destination}`);
    }
    // `openURL` rejects if no installed app handles the `geo` scheme.
    return Linking.openURL(`geo:${destination}?q=${destination}`).catch(() =>
      Linking.openURL(`https://www.google.com/maps/dir/?api=1&destination=${destination}`),
    );
  },
};
