// Metro selects this profile for a phone. Jest names no engine, and would get older syntax.
const TEST_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

module.exports = (api) => ({
  presets: [['babel-preset-expo', api.env('test') ? TEST_OPTIONS : {}]],
});
