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

const BROWSER_GLOBALS = ['document', 'localStorage', 'navigator', 'window'];

// These work in the preview and in Jest, and hermesc compiles them, but they throw on a phone.
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_GLOBALS = [
  'crypto',
  'FinalizationRegistry',
  'Iterator',
  'structuredClone',
  'TextDecoder',
];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
};
const MISSING_METHODS = [
  'difference',
  'formatRange',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'toSorted',
  'union',
];
// Matches `map.values().filter` but not `Object.values(object).filter`.
const ITERATOR_HELPER_SELECTOR = [
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
  'CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
].join(' > ');

const phoneRuntimeRules = {
  'no-restricted-globals': [
    'error',
    ...BROWSER_GLOBALS,
    ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message: HERMES_MESSAGE })),
    ),
    ...MISSING_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
  ],
};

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
      ...phoneRuntimeRules,
    },
  },
  {
    files: ['index.js', 'src/services/device/**/*.js'],
    ignores: ['**/*.test.js'],
    languageOptions: { globals: { btoa: 'readonly', TextEncoder: 'readonly' } },
    rules: { ...restrictImports(DEV_DIRECTORY), ...phoneRuntimeRules },
  },
  {
    files: ['dev/**/*.js', 'e2e/**/*.js', 'server/**/*.js', '*.config.js'],
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
  },
  { files: ['dev/jest/**/*.js'], languageOptions: { globals: globals.jest } },
];
