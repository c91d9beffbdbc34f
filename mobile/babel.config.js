const HERMES_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

// Jest reloads every module for each test file. With lazyImports, a file loads only the modules that
// it executes. The Hermes profile, which Metro selects for a phone, leaves modern syntax in place.
const JEST_CONFIG = {
  presets: [['babel-preset-expo', { ...HERMES_OPTIONS, lazyImports: () => true }]],
  overrides: [{ include: './test', presets: [['babel-preset-expo', HERMES_OPTIONS]] }],
};

module.exports = (api) => (api.env('test') ? JEST_CONFIG : { presets: ['babel-preset-expo'] });
