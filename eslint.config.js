const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const NATIVE_PACKAGES = {
  group: [
    '@invertase/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    'react-native-add-calendar-event',
    'react-native-app-auth',
    'react-native-bootsplash',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-video',
    'react-native-view-shot',
    'react-native-vision-camera',
  ],
  message: 'Only src/services/device/ imports native-only packages. Call useServices().',
};
const DEVICE_ADAPTERS = {
  group: ['**/services/device', './device'],
  message: 'Only index.js imports src/services/device/. Call useServices().',
};
const DEV_DIRECTORY = { group: ['**/dev/**'], message: 'Production code must not import dev/.' };

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = [
  { ignores: ['android', 'ios', 'build', 'test-results', '**/.venv', '**/*.d.ts'] },
  ...reactNativeConfig,
  { rules: { 'no-undef': 'error', 'react/react-in-jsx-scope': 'off' } },
  {
    files: ['App.js', 'src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      ...restrictImports(NATIVE_PACKAGES, DEVICE_ADAPTERS, DEV_DIRECTORY),
      'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
    },
  },
  {
    files: ['index.js', 'src/services/device/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: restrictImports(DEV_DIRECTORY),
  },
  {
    files: ['dev/**/*.js', 'e2e/**/*.js', 'server/**/*.js', '*.config.js'],
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
  },
  { files: ['dev/jest/**/*.js'], languageOptions: { globals: globals.jest } },
];
