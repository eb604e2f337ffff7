// These libraries publish ES modules or Flow source, which Babel must transform.
const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@notifee',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  globalSetup: '<rootDir>/dev/testing/buildDevServer.ts',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
  testTimeout: 120_000,
  maxWorkers: 3,
  workerIdleMemoryLimit: '1500MB',
};
