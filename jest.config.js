const PACKAGES_TO_TRANSFORM = [
  '@?react-native[^/]*',
  '@invertase',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'plist',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`],
  clearMocks: true,
  fakeTimers: { enableGlobally: true, now: Date.UTC(2027, 0, 10, 12) },
  // The first test of a cold run waits for Babel to transform React Native.
  testTimeout: 120000,
};
