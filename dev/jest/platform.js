import { AppState, Platform } from 'react-native';

/** Sets `Platform.OS` for the current test. The Jest preset's platform is iOS. */
export function setPlatform(os) {
  Platform.OS = os;
}

/** Reports a new app state, such as `background`, to the listeners added in the current test. */
export function emitAppState(appState) {
  AppState.currentState = appState;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
}

afterEach(() => {
  Platform.OS = 'ios';
  AppState.currentState = 'active';
});
