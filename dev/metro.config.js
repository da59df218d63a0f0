const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

// The static preview is transformed as the phone bundles are, so the browser tests cover that too.
const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
