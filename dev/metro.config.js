/** The root configuration plus the `web` platform, which serves the browser preview. */
const { mergeConfig } = require('@react-native/metro-config');

const rootConfig = require('../metro.config');
const { addPreviewRoutes } = require('./preview/routes');

const WEB_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
};

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(webContext, WEB_MODULES[moduleName] ?? moduleName, platform);
}

module.exports = mergeConfig(rootConfig, {
  resolver: { platforms: [...rootConfig.resolver.platforms, 'web'], resolveRequest },
  server: { enhanceMiddleware: addPreviewRoutes },
});
