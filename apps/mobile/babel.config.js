module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Bundles only those of Paper's components that are imported.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
