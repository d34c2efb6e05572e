// These packages publish only ES modules or untranspiled source to React Native.
const TRANSFORMED_PACKAGES = [
  '(@|jest-)?react-native',
  '@?expo',
  '@?react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs/toolkit',
  'react-redux',
  'redux-remember',
  'immer',
  'nativewind',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/resetNativeModules.ts',
      '<rootDir>/test/filterWarnings.ts',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/mocks/stylesheet.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro reads the source too. The worklets of the CommonJS build capture all of React Native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // expo-router's test library installs this mock, under which sheets and drag lists fail.
      '^react-native-reanimated/mock$': '<rootDir>/test/mocks/reanimated.ts',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, the first render transpiles every screen and library.
  testTimeout: 240_000,
};
