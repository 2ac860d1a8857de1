// Adds to app.json what an operator sets (docs/phone.md) and what the translations hold.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

function setting(name: string, pattern: RegExp, example: string): string | undefined {
  const value = process.env[name]?.trim();
  if (value && !pattern.test(value)) throw new Error(`${name} must look like ${example}, not "${value}".`);
  return value || undefined;
}

/** The sentences in iOS's permission prompts, by language. Android words its own. */
function permissionTexts(projectRoot: string): Record<string, { ios: Record<string, string> }> {
  const folder = join(projectRoot, '../../packages/domain/src/texts');
  const languages = readdirSync(folder, { withFileTypes: true }).filter((entry) => entry.isDirectory());
  return Object.fromEntries(
    languages.map(({ name }) => {
      const { camera, photos, location, motion } = JSON.parse(
        readFileSync(join(folder, name, 'account.json'), 'utf8'),
      ).phonePermissions;
      const ios = {
        NSCameraUsageDescription: camera,
        NSPhotoLibraryUsageDescription: photos,
        NSLocationWhenInUseUsageDescription: location,
        // Never shown, but the App Store refuses a build with expo-location that lacks it.
        NSMotionUsageDescription: motion,
      };
      return [name, { ios }];
    }),
  );
}

export default ({ config, projectRoot }: ConfigContext): Partial<ExpoConfig> => {
  const appId =
    setting(
      'APP_ID',
      /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i,
      'org.example.growers (letters, digits and dots)',
    ) ?? 'org.farmingcommunity.app';
  const build = setting('APP_BUILD', /^[1-9]\d{0,8}$/, '12 (a whole number)') ?? '1';
  const mapsKey = setting('ANDROID_MAPS_KEY', /^[\w-]+$/, 'AIza… (one word)');
  const locales = permissionTexts(projectRoot);
  return {
    ...config,
    locales,
    ios: { ...config.ios, bundleIdentifier: appId, buildNumber: build, infoPlist: { ...locales.en?.ios } },
    android: { ...config.android, package: appId, versionCode: Number(build) },
    plugins: [
      ...(config.plugins ?? []),
      ['expo-localization', { supportedLocales: Object.keys(locales) }],
      // A key set after `expo prebuild` reaches `extra` but not the manifest, and a manifest with none crashes the map.
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey ?? 'unset' }],
    ],
    extra: { serverUrl: process.env.EXPO_PUBLIC_API_URL?.trim(), hasAndroidMapsKey: Boolean(mapsKey) },
  };
};
