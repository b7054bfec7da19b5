const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');
const {
  resolveBrowserRequest,
} = require('./dev/server/resolve-browser-request');
const { addPreviewRoutes } = require('./dev/server/preview-routes');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, moduleName, platform) =>
      platform === 'web'
        ? resolveBrowserRequest(context, moduleName)
        : context.resolveRequest(context, moduleName, platform),
  },
  server: { enhanceMiddleware: addPreviewRoutes },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
