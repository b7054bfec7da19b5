module.exports = {
  ...require('./jest.config'),
  roots: ['test/interop'],
  testPathIgnorePatterns: [],
  maxWorkers: 1,
};
