import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

// The first entry of each list decides the result: approximate location is sufficient.
const NATIVE_PERMISSIONS = {
  calendar: {
    ios: [IOS.CALENDARS_WRITE_ONLY],
    // The calendar library reads the calendar to learn whether the editor saved an event.
    android: [ANDROID.READ_CALENDAR],
  },
  camera: { ios: [IOS.CAMERA], android: [ANDROID.CAMERA] },
  location: {
    ios: [IOS.LOCATION_WHEN_IN_USE],
    android: [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
  },
  microphone: { ios: [IOS.MICROPHONE], android: [ANDROID.RECORD_AUDIO] },
};

async function resolvePermission(name, { getStatuses, getNotificationStatus }) {
  if (name === 'notifications') {
    const { status } = await getNotificationStatus();
    return status === RESULTS.GRANTED;
  }
  const nativePermissions = NATIVE_PERMISSIONS[name][Platform.OS];
  const statuses = await getStatuses(nativePermissions);
  return statuses[nativePermissions[0]] === RESULTS.GRANTED;
}

/** `name` is `notifications` or a key of `NATIVE_PERMISSIONS`. */
export const permissions = {
  /** Resolves to true if the permission is granted. Shows no prompt. */
  checkPermission: name =>
    resolvePermission(name, {
      getStatuses: checkMultiple,
      getNotificationStatus: checkNotifications,
    }),

  /** Prompts where the system still allows it. Resolves to true if the permission is granted. */
  requestPermission: name =>
    resolvePermission(name, {
      getStatuses: requestMultiple,
      getNotificationStatus: () => requestNotifications(['alert', 'sound']),
    }),

  openSettings: () => openSettings('application'),
};
