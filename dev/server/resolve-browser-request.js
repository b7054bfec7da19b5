/** Resolves packages to their browser builds, and `react-native` to `react-native-web`. */
function resolveBrowserRequest(context, moduleName) {
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
    },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    'web',
  );
}

module.exports = { resolveBrowserRequest };
