const { join } = require('node:path');

/** What a library imports, and a browser that runs this app never calls: [the importer, the import]. */
const UNUSED = [
  [/react-native-gesture-handler/, /^react-native-reanimated$/],
  [/zod/, /\/locales\/index\.c?js$/],
  [/i18n/, /^@formatjs\/intl-pluralrules\//],
];
const ICON_FILE = /MaterialCommunityIcons\.(json|ttf)$/;

/** For Metro, which drops no unused code by itself. `ICON_SUBSET` says that `scripts/iconSubset.mjs` has run. */
module.exports = (config) => {
  function resolveRequest(context, name, platform) {
    if (platform !== 'web') return context.resolveRequest(context, name, platform);
    if (UNUSED.some(([importer, imported]) => importer.test(context.originModulePath) && imported.test(name)))
      return { type: 'empty' };
    const iconFile = process.env.ICON_SUBSET && ICON_FILE.exec(name)?.[0];
    return context.resolveRequest(
      context,
      iconFile ? join(__dirname, '../icon-subset', iconFile) : name,
      platform,
    );
  }
  return { ...config, resolver: { ...config.resolver, resolveRequest } };
};
