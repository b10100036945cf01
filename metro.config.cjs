const { getDefaultConfig } = require('expo/metro-config');
const { scriptHash } = require('./plugins/inlinePortalScript.cjs');

const config = getDefaultConfig(__dirname);

config.cacheVersion += `-${scriptHash()}`;
// A module runs when it is first used, so a launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
