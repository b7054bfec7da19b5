module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '/test/interop/'],
  transformIgnorePatterns: ['node_modules/(?!(nanoid|react-native-skia)/)'],
  setupFiles: ['<rootDir>/test/support/seed-property-tests.ts'],
  // A limit for hangs on a loaded machine. No test asserts a duration.
  testTimeout: 120_000,
};
