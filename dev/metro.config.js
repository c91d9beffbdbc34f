const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('veranda-mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;
