import { useImperativeHandle, useRef } from 'react';

export const PHOTO_FILE = {
  type: 'photo',
  uri: 'file:///cache/photo.jpg',
  mimeType: 'image/jpeg',
  fileName: 'photo.jpg',
};
export const VIDEO_FILE = {
  type: 'video',
  uri: 'file:///cache/video.mp4',
  mimeType: 'video/mp4',
  fileName: 'video.mp4',
  durationSec: 5,
};
export const VOICE_FILE = {
  type: 'voice',
  uri: 'file:///cache/voice.m4a',
  mimeType: 'audio/mp4',
  fileName: 'voice.m4a',
  durationSec: 3,
};

function FakeCameraView({ ref }) {
  const resolveRecordingRef = useRef(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => PHOTO_FILE,
    recordVideo: () => new Promise(resolve => (resolveRecordingRef.current = resolve)),
    stopRecording: () => resolveRecordingRef.current?.(VIDEO_FILE),
  }));
  return null;
}

/** A network service whose state the test changes with `setOnline`. */
export function createFakeNetwork({ isOnline = true } = {}) {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** A push service that records `displayedMessages`. `openNotification(data)` simulates a tap. */
export function createFakePush() {
  const push = {
    displayedMessages: [],
    register: jest.fn(async () => 'push-token'),
    onMessage({ subscribe, onOpen }) {
      push.openNotification = onOpen;
      return subscribe(message => push.displayedMessages.push(message));
    },
    schedule: jest.fn(async () => {}),
    clearDisplayed: jest.fn(async () => {}),
  };
  return push;
}

export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
}

/** The services of a device on which `userId` is signed in. */
export function createFakeServices({ userId }) {
  return {
    appearance: { setColorScheme: jest.fn() },
    audio: {
      startRecording: jest.fn(async () => {}),
      stopRecording: jest.fn(async () => VOICE_FILE),
      startPlayback: jest.fn(async () => {}),
      stopPlayback: jest.fn(async () => {}),
    },
    calendar: { addEvent: jest.fn(async () => true) },
    clipboard: { copyText: jest.fn() },
    haptics: { playTick: jest.fn(), playLongPress: jest.fn() },
    identity: {
      providers: ['apple', 'google'],
      signIn: jest.fn(async () => ({ idToken: 'id-token' })),
    },
    launchScreen: { hide: jest.fn(async () => {}) },
    links: {
      getInitialUrl: async () => null,
      addUrlListener: () => () => {},
      openUrl: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
    },
    locale: { uses24HourClock: () => true, getTimeZone: () => 'Europe/Paris' },
    location: { getCurrentPosition: async () => ({ lat: 48.8566, lon: 2.3522 }) },
    mediaPicker: { pickMedia: jest.fn(async () => PHOTO_FILE) },
    network: createFakeNetwork(),
    permissions: {
      checkPermission: async () => true,
      requestPermission: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
    },
    push: createFakePush(),
    secureStorage: { getToken: async () => 'token', setToken: jest.fn(), deleteToken: jest.fn() },
    share: {
      shareText: jest.fn(async () => {}),
      shareImage: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    storage: createMemoryStorage({
      'persist:state': JSON.stringify({ auth: JSON.stringify({ userId }) }),
    }),
    uploads: {
      createFormPart: async ({ uri, fileName, mimeType }) => ({
        uri,
        name: fileName,
        type: mimeType,
      }),
    },

    CameraView: FakeCameraView,
    DateTimePicker: () => null,
    MapView: () => null,
    VideoView: () => null,
  };
}
