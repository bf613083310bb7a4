import Geolocation from '@react-native-community/geolocation';

const POSITION_TIMEOUT_MS = 15000;
const MAX_POSITION_AGE_MS = 60000;

// The permissions service shows the prompt.
Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });

export const location = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        ({ message }) => reject(new Error(message)),
        {
          timeout: POSITION_TIMEOUT_MS,
          maximumAge: MAX_POSITION_AGE_MS,
        },
      );
    }),
};
