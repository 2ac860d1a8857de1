module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    env: {
      // Bundles only those of Paper's components that are imported.
      production: { plugins: ['react-native-paper/babel'] },
      test: { plugins: ['dynamic-import-node'] },
    },
  };
};
