/** Babel replaces each `process.env` expression here when the bundle is built. */
import { Platform } from 'react-native';

export function readApiBaseUrl(url = process.env.API_BASE_URL) {
  if (!url) {
    throw new Error('API_BASE_URL was not set when the bundle was built');
  }
  if (!__DEV__ && !url.startsWith('https://')) {
    throw new Error(`API_BASE_URL must use HTTPS in a release build, got ${url}`);
  }
  return url;
}

export function readGoogleClientId() {
  return Platform.OS === 'ios'
    ? process.env.GOOGLE_IOS_CLIENT_ID
    : process.env.GOOGLE_ANDROID_CLIENT_ID;
}
