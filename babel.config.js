const bundleVariables = require('./bundleVariables.config');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: bundleVariables }],
    'react-native-worklets/plugin',
  ],
};
