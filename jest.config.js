const ES_MODULES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|gifted-charts-core|@shopify/flash-list|uuid|country-to-currency';
const testPathIgnorePatterns = ['/node_modules/', '/dist/'];

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  testPathIgnorePatterns,
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES}))`],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/nativeModules.ts'],
});

// `.test.ts` runs in plain Node; `.test.tsx` runs once as each phone.
module.exports = {
  // React Native loads its parts on first use, so with a cold cache the first test of a file also pays for transforming them.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns,
      transform: { '\\.ts$': '<rootDir>/tests/support/esbuildTransform.js' },
    },
    phone('ios'),
    phone('android'),
  ],
};
