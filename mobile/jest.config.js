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

// In Jest's sandbox, each read of a global calls a slow interceptor. These built-ins are passed to
// every module as arguments instead. Symbol is left out, because react-native-svg redeclares it.
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'WeakMap',
];

// Workers inherit TZ. A test file cannot set it, because its process.env is a copy.
process.env.TZ = 'UTC';
// Workers inherit execArgv. Rendering allocates many short-lived objects, which a larger young
// generation collects less often, and with a worker on every core, helper threads only add overhead.
process.execArgv.push('--max-semi-space-size=128', '--single-threaded-gc');

function buildProject(platform, testMatch) {
  return {
    displayName: platform,
    fakeTimers: { now: Date.parse('2027-03-01T17:00:00Z') },
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    testMatch,
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  maxWorkers: '100%',
  // With an empty cache, the first test of a worker includes the transform of its lazy imports.
  testTimeout: 180_000,
  // A worker retains some memory from each test file. With a larger heap, its exit takes longer than
  // the 500 ms after which Jest reports a leak.
  workerIdleMemoryLimit: '700MB',
  projects: [
    buildProject('ios', ['<rootDir>/test/**/*.test.js']),
    buildProject('android', PLATFORM_DEPENDENT_TESTS),
  ],
};
