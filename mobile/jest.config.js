const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@reduxjs',
  '@shopify/flash-list',
  'gifted-charts-core',
  'i18n-js',
  'immer',
  'make-plural',
  'react-redux',
  'standard-navigation',
];

function buildProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    testMatch,
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    buildProject('ios', ['<rootDir>/test/**/*.test.js']),
    // The remaining test directories cover code that does not depend on the platform.
    buildProject('android', ['<rootDir>/test/{app,components,device,screens}/**/*.test.js']),
  ],
};
