module.exports = (api) => {
  const isProduction = api.env('production');
  return {
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
    plugins: isProduction ? ['react-native-paper/babel'] : [],
  };
};
