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

// Tests whose subject can differ by platform. These screens handle Android Back or screen pinning.
const PLATFORM_DEPENDENT_TESTS = [
  '<rootDir>/test/{app,components,device}/**/*.test.js',
  '<rootDir>/test/screens/{calls,prompts}/*.test.js',
  '<rootDir>/test/screens/account/signIn.test.js',
  '<rootDir>/test/screens/settings/{pinnedMode,setup}.test.js',
  '<rootDir>/test/screens/stories/storyEditor.test.js',
];

// Workers inherit TZ. A test file cannot set it, because its process.env is a copy.
process.env.TZ = 'UTC';

function buildProject(platform, testMatch) {
  return {
    // The presets' mocks record every call, and React calls one of them several times a render.
    clearMocks: true,
    displayName: platform,
    fakeTimers: { now: Date.parse('2027-03-01T17:00:00Z') },
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    testMatch,
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  maxWorkers: '100%',
  // With an empty cache, a test also transpiles the React Native components that it is first to use.
  testTimeout: 30_000,
  projects: [
    buildProject('ios', ['<rootDir>/test/**/*.test.js']),
    buildProject('android', PLATFORM_DEPENDENT_TESTS),
  ],
};
