const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  '@exodus',
  'gifted-charts-core',
  'uuid',
];

module.exports = {
  globalSetup: '<rootDir>/test/phone/support/start-server.ts',
  globalTeardown: '<rootDir>/test/phone/support/stop-server.ts',
  testTimeout: 120_000,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    // Metro follows the `browser` field of exceljs, which Jest ignores.
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^exceljs$': 'exceljs/dist/exceljs.min.js' },
    setupFilesAfterEnv: ['<rootDir>/test/phone/native-modules/install.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  })),
};
