const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  'lucide-react-native',
  '@lobehub',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'p-timeout',
];

const sharedConfig = {
  testEnvironment: '<rootDir>/tests/support/environment.js',
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Screens and device implementations run once per platform. */
function createPlatformProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedConfig,
    displayName,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/**/infrastructure/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpRuntime.js', '<rootDir>/tests/support/setUpNative.js'],
    transform: {
      ...preset.transform,
      '\\.mjs$': 'babel-jest',
      '\\.css$': '<rootDir>/tests/support/cssTransformer.js',
    },
  };
}

/** Domain and application code imports nothing from React Native, so it runs once. */
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/infrastructure/'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpRuntime.js'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
  },
};

module.exports = {
  globalSetup: '<rootDir>/tests/support/compileStyles.js',
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    logicProject,
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
