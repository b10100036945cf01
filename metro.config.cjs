const { getDefaultConfig } = require('expo/metro-config');
const { scriptHash } = require('./plugins/inlinePortalScript.cjs');

const config = getDefaultConfig(__dirname);

module.exports = { ...config, cacheVersion: `${config.cacheVersion}-${scriptHash()}` };
