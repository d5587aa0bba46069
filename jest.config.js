const defineProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests', '<rootDir>/src'],
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/tests/support/datePickerModules.js',
    '<rootDir>/tests/support/setup.js',
  ],
  moduleNameMapper: {
    '^axios$': require.resolve('axios'),
    '^sql.js$': require.resolve('sql.js/dist/sql-wasm-inline.js'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  testTimeout: 120_000,
  maxWorkers: '50%',
  // A process grows with each test file, and on two cores one process runs them all.
  workerIdleMemoryLimit: '1GB',
};
