module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Bundles only those of Paper's components that are imported.
    env: { production: { plugins: ['react-native-paper/babel'] } },
    // A feature's lazy screen still runs late, but gets no script of its own: Expo would add whatever it shares
    // with the other screens to the first download.
    overrides: [{ test: (file = '') => file.endsWith('feature.ts'), plugins: ['dynamic-import-node'] }],
  };
};
