const COMPILED = [
  '@?(jest-)?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  '@formatjs',
  'react-redux',
  'immer',
  'nativewind',
  'lottie-react-native',
  'saxen',
  'uuid',
];

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}', `**/*.test.${platform}.tsx`],
    // The platform presets name Expo's Babel preset alone; ours adds NativeWind.
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: preset.transform['\\.[jt]sx?$'][1].caller }] },
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/empty.js', '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['<rootDir>/test/likeHermes.js', 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/nativeStandIns.tsx'],
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
  // A worker keeps each test file's modules, and Jest gives it only half a second to free them and exit.
  workerIdleMemoryLimit: '800MB',
};
