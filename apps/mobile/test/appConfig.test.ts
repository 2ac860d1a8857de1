import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fr from '../../../packages/domain/src/texts/fr/account.json';
import { Platform } from 'react-native';
import withOwnSigningKey from '../plugins/withOwnSigningKey';
import withServerAddress from '../plugins/withServerAddress';

/** The config with what its plugins would write into the native projects. */
function introspect(settings = {}) {
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const config = JSON.parse(
    execFileSync(process.execPath, command, { cwd: join(__dirname, '..'), env, stdio: 'pipe' }),
  );
  return { config, ...config._internal.modResults };
}

const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://farm.example.org',
  APP_ID: 'org.example.growers',
  APP_BUILD: ' 12 ',
  ANDROID_MAPS_KEY: 'made-up_key',
};
const named = (elements) => elements.map(({ $ }) => $);

const projects = {
  android({
    config,
    android: {
      gradleProperties,
      manifest: { manifest },
    },
  }) {
    expect(config.android).toMatchObject({ package: 'org.example.growers', versionCode: 12 });
    expect(config.extra).toEqual({ serverUrl: 'https://farm.example.org', hasAndroidMapsKey: true });
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
    expect(named(manifest.application[0]['meta-data'])).toContainEqual({
      'android:name': 'com.google.android.geo.API_KEY',
      'android:value': 'made-up_key',
    });
    const asked = named(manifest['uses-permission']).filter(
      (permission) => permission['tools:node'] !== 'remove',
    );
    expect(asked.map((permission) => permission['android:name'].split('.').pop()).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  },
  ios({ config, ios: { infoPlist, entitlements } }) {
    expect(config.ios).toMatchObject({ bundleIdentifier: 'org.example.growers', buildNumber: '12' });
    expect(entitlements).toEqual({});
    // Without it, an app built with Xcode 27 stops at launch on iOS 27.
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'fr']);
    const prompts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(prompts)).toEqual(config.locales.en.ios);
    expect(config.locales.fr.ios.NSCameraUsageDescription).toBe(fr.phonePermissions.camera);
    // Expo writes them between double quotes, unescaped.
    for (const { ios } of Object.values(config.locales))
      for (const [key] of prompts) expect(ios[key]).toMatch(/^[^"\\]+$/);
  },
};

test('the native project gets the settings, and no permission beyond ours', () => {
  projects[Platform.OS](introspect(SETTINGS));
});

test('with no settings the app is told that it has no maps key', () => {
  expect(introspect().config.extra.hasAndroidMapsKey).toBe(false);
});

test('a malformed setting is named', () => {
  expect(() => introspect({ APP_ID: 'my-farm' })).toThrow(/APP_ID must look like org.example.growers/);
});

test("Android's build file gets the check for a signing key, once", async () => {
  const { mods } = withOwnSigningKey({});
  const prebuild = async (contents) =>
    (await mods.android.appBuildGradle({ modRequest: {}, modResults: { contents } })).modResults.contents;
  const guarded = await prebuild('android {}');
  expect(guarded).toMatch(/^android {}.*throw new GradleException/s);
  expect(await prebuild(guarded)).toBe(guarded);
  expect(require('../app.json').expo.plugins).toContain('./plugins/withOwnSigningKey');
});

// The version that Expo suggests overwrites the pin in that place, and `expo install --fix` could bring it back.
test("Android's map inserts a pin before others, and removes one while it is off screen", () => {
  const library = join(require.resolve('react-native-maps/package.json'), '..');
  const source = readFileSync(join(library, 'android/src/main/java/com/rnmaps/maps/MapView.java'), 'utf8');
  expect(source).not.toMatch(/features\.set\(index/i);
  expect(source).toContain('savedFeatures.remove(index)');
});

describe("the server's address", () => {
  const bundle = (address, { command = 'export:embed', ...options } = {}) => {
    jest.replaceProperty(process, 'argv', ['node', 'expo', command]);
    jest.replaceProperty(process, 'env', { EXPO_PUBLIC_API_URL: address });
    const { transformer } = withServerAddress({ transformer: { getTransformOptions: async () => 'built' } });
    return transformer.getTransformOptions([], { platform: Platform.OS, dev: false, ...options });
  };
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [undefined, 'is not set'],
    ['farm.example.org', 'no web address'],
    ['https://farm example.org', 'no web address'],
    ['https://farm.example.org/api', 'no path'],
    ['https://me:secret@farm.example.org', 'password'],
    ['http://farm.example.org', 'plain HTTP'],
  ])('%s stops a release build', (address, cause) =>
    expect(bundle(address)).rejects.toThrow(new RegExp(`^EXPO_PUBLIC_API_URL .*${cause}`)),
  );

  test.each([
    [' HTTPS://Farm.example.org:8443/ ', {}],
    ['http://192.168.1.20:3000', { dev: true }],
    [undefined, { command: 'export' }],
    ['a mistake', { platform: 'web' }],
  ])('%s builds with %j', (address, options) => expect(bundle(address, options)).resolves.toBe('built'));
});
