const inlinePortalScript = require('./plugins/inlinePortalScript.cjs');

module.exports = (api) => {
  const isProduction = api.env('production');
  return {
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
    plugins: [
      [inlinePortalScript, { cacheKey: inlinePortalScript.scriptHash() }],
      ...(isProduction ? ['react-native-paper/babel'] : []),
    ],
  };
};
