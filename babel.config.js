module.exports = {
  // nativewind/babel also applies the worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module-resolver', { alias: { '@': './' } }],
    // zod's ES module build uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
